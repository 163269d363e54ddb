import { countCharacters } from '@songbough/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { UnsavedNoteGuard } from 'app/components/card/UnsavedNoteGuard';
import { useNoteDraft } from 'app/components/card/useNoteDraft';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { useTextInputKey } from 'app/components/common/useTextInputKey';
import { countExcessCharacters, MAX_NOTE_LENGTH, normalizeNote } from 'app/domain/note';
import type { SpeciesId } from 'app/domain/species';
import { getNoteStatus, type NoteDraft } from 'app/storage/noteDraft';
import { SPACING } from 'app/theme/metrics';
import { TEXT_SIZES } from 'app/theme/typography';
import { createThemedStyles, usePalette } from 'app/theme/useTheme';

const MIN_INPUT_HEIGHT = 108;

interface DraftProps {
  readonly draft: NoteDraft;
}

function NoteHeader({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useStore(draft);
  const status = getNoteStatus(state);
  const cannotSave = status === 'tooLong' || status === 'saveFailed';

  function getStatusLabel(): string | null {
    if (cannotSave) return t('card.note.unsaved');
    if (status === 'pending') return t('card.note.saving');
    return status === 'saved' && state.savedNote !== '' ? t('card.note.saved') : null;
  }

  return (
    <View style={styles.header}>
      <AppText>{t('card.note.label')}</AppText>
      <AppText size="footnote" color={cannotSave ? 'danger' : 'secondaryText'}>
        {[getStatusLabel(), `${countCharacters(normalizeNote(state.text))} / ${MAX_NOTE_LENGTH}`]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </View>
  );
}

function NoteBanner({ draft }: DraftProps): ReactElement | null {
  const { t } = useTranslation();
  const state = useStore(draft);

  switch (getNoteStatus(state)) {
    case 'loadFailed': {
      const action = { label: t('common.retry'), onPress: () => void draft.loadNote() };
      return <Banner tone="danger" message={t('card.note.loadFailed')} action={action} />;
    }
    case 'saveFailed': {
      const action = { label: t('common.retry'), onPress: () => void draft.saveText() };
      return <Banner tone="danger" message={t('card.note.saveFailed')} action={action} />;
    }
    case 'tooLong': {
      const excess = countExcessCharacters(normalizeNote(state.text), state.savedNote ?? '');
      return <Banner tone="danger" message={t('card.note.tooLong', { excess })} />;
    }
    case 'loading':
    case 'pending':
    case 'saved':
      if (countCharacters(normalizeNote(state.text)) <= MAX_NOTE_LENGTH) return null;
      return <Banner message={t('card.note.joinedOverLimit', { limit: MAX_NOTE_LENGTH })} />;
  }
}

/** Uncontrolled and without `maxLength`: either would interrupt pinyin and kana composition. */
function NoteInput({ draft }: DraftProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  // React Native writes a changed `defaultValue` to the native input, so the state at mount is kept.
  const [initialState] = useState(draft.getState);

  return (
    <TextInput
      multiline
      aria-label={t('card.note.label')}
      defaultValue={initialState.text}
      readOnly={initialState.savedNote === null}
      placeholder={initialState.savedNote === null ? undefined : t('card.note.placeholder')}
      placeholderTextColor={palette.secondaryText}
      onChangeText={draft.editText}
      onBlur={() => void draft.saveText()}
      style={styles.input}
    />
  );
}

interface NoteEditorProps {
  readonly speciesId: SpeciesId;
  /** Beyond this height the input scrolls instead of growing. */
  readonly maxHeight: number | undefined;
}

export function NoteEditor({ speciesId, maxHeight }: NoteEditorProps): ReactElement {
  const styles = useStyles();
  const draft = useNoteDraft(speciesId);
  const revision = useStore(draft, (state) => state.revision);
  const inputKey = `${revision}-${useTextInputKey()}`;

  return (
    <View style={[styles.editor, { maxHeight }]}>
      <NoteHeader draft={draft} />
      <NoteBanner draft={draft} />
      <NoteInput key={inputKey} draft={draft} />
      <UnsavedNoteGuard draft={draft} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  editor: {
    backgroundColor: palette.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    fontSize: TEXT_SIZES.callout.fontSize,
    color: palette.text,
    textAlignVertical: 'top',
  },
}));
