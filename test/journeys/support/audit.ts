import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { MIN_TARGET_SIZE } from 'app/theme/metrics';

/** Two runs that cover both languages and both palettes. */
export const AUDIT_VARIANTS = [
  { language: 'zh', colorScheme: 'light' },
  { language: 'ja', colorScheme: 'dark' },
] as const;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Inactive tabs and decorations are hidden from a phone's screen reader, which has no Tab order to trap.
    .exclude('[aria-hidden="true"]')
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
}

function findLayoutViolations(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const violations: string[] = [];
    const controlSelector =
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
    const elements = [
      ...document.body.querySelectorAll<HTMLElement>(
        ':not([aria-hidden="true"], [aria-hidden="true"] *, svg *)',
      ),
    ];
    const pagers = elements.filter((element) =>
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowX),
    );

    for (const element of elements.filter((candidate) => candidate.checkVisibility())) {
      const box = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      const isControl = element.matches(controlSelector);
      const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
      if (!isControl && !hasText) continue;

      if (isControl && Math.round(Math.min(box.width, box.height)) < minTargetSize) {
        violations.push(`target of ${box.width} × ${box.height}: ${name}`);
      }
      const isOutsideViewport = box.left < -1 || box.right > window.innerWidth + 1;
      if (isOutsideViewport && !pagers.some((pager) => pager.contains(element))) {
        violations.push(`horizontal overflow: ${name}`);
      }
      const isTruncated =
        element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 4;
      if (!isControl && isTruncated && getComputedStyle(element).overflowX !== 'visible') {
        violations.push(`clipped text: ${name}`);
      }
    }
    return violations;
  }, MIN_TARGET_SIZE);
}

/** Asserts no serious axe finding, undersized target, clipped text or horizontal overflow, once animations end. */
export async function auditScreen(page: Page): Promise<void> {
  await expect
    .poll(async () => [...(await findAccessibilityViolations(page)), ...(await findLayoutViolations(page))], {
      timeout: 20_000,
    })
    .toEqual([]);
}
