import type { DocumentPickResult, DocumentRequest } from 'app/adapters/documentPicker';

function openFileChooser(mimeTypes: readonly string[]): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.hidden = true;
  document.body.append(input);

  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export async function pickDocument({
  mimeTypes,
  maxByteCount,
}: DocumentRequest): Promise<DocumentPickResult> {
  const file = await openFileChooser(mimeTypes);
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
