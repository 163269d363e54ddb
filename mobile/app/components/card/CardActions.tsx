import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionStrip, StripButton } from 'app/components/common/ActionStrip';
import type { CardSummary } from 'app/domain/card';
import { useStackNavigation } from 'app/navigation/routes';

interface CardActionsProps {
  readonly card: CardSummary;
  readonly onDelete: () => void;
}

export function CardActions({ card: { speciesId, unlocked }, onDelete }: CardActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ActionStrip>
      <StripButton
        icon="image-outline"
        label={t('card.makeImage')}
        onPress={() => navigation.navigate('ImageMaker', { speciesId })}
      />
      <StripButton
        icon={unlocked ? 'account-group-outline' : 'lock-outline'}
        label={t('card.shareToPlaza')}
        disabled={!unlocked}
        onPress={() => navigation.navigate('ComposeShare', { speciesIds: [speciesId] })}
      />
      <StripButton
        variant="plainDanger"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={onDelete}
      />
    </ActionStrip>
  );
}
