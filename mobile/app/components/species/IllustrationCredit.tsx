import type { ReactElement } from 'react';
import { AppText } from 'app/components/common/AppText';
import { findIllustration } from 'app/components/species/findIllustration';
import { formatCredit } from 'app/components/species/formatCredit';
import type { Species } from 'app/domain/species';
import { useServices } from 'app/services';

/** The credit line of a species' illustration, for use on paper. Renders nothing for a text-only species. */
export function IllustrationCredit({ species }: { readonly species: Species }): ReactElement | null {
  const illustration = findIllustration(useServices().assets, species);
  if (!illustration) return null;
  return (
    <AppText centered size="footnote" font="scientific" color="secondaryInk">
      {formatCredit([illustration])}
    </AppText>
  );
}
