import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { LIMITS, publicTextSchema } from '@songbough/contract';
import { useCallback, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useCommunity } from 'app/community/CommunityProvider';
import type { ShareDraft } from 'app/community/draftStore';
import { useMemberSession } from 'app/community/MemberSessionProvider';
import type { SpeciesId } from 'app/domain/species';

const formSchema = z.object({ speciesIds: z.array(z.string()).min(1), publicText: publicTextSchema });

interface ShareForm {
  readonly form: UseFormReturn<ShareDraft>;
  readonly saveDraft: () => void;
  readonly hasSaveFailed: boolean;
}

/**
 * Creates a form from the member's draft, with `requestedSpeciesIds` in place of the draft's selection.
 * Calls `onDraftReplaced` when the screen regains focus after another tab's form has changed the draft.
 */
export function useShareForm(
  requestedSpeciesIds: readonly SpeciesId[] | undefined,
  onDraftReplaced: () => void,
): ShareForm {
  const { shareableSpeciesIds } = useCommunity();
  const { drafts } = useMemberSession();
  const [initialDraft] = useState(drafts.getDraft);
  const lastSeenDraft = useRef(initialDraft);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: {
      speciesIds: (requestedSpeciesIds ?? initialDraft.speciesIds)
        .filter((speciesId) => shareableSpeciesIds.includes(speciesId))
        .slice(0, LIMITS.birdsPerShare),
      publicText: initialDraft.publicText,
    },
  });

  useFocusEffect(
    useCallback(() => {
      if (drafts.getDraft() !== lastSeenDraft.current) onDraftReplaced();
    }, [drafts, onDraftReplaced]),
  );

  function saveDraft(): void {
    lastSeenDraft.current = { ...form.getValues() };
    drafts.saveDraft(lastSeenDraft.current).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return { form, saveDraft, hasSaveFailed };
}
