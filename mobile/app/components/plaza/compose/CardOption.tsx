import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from 'app/components/common/Icon';
import { Touchable } from 'app/components/common/Touchable';
import { SpeciesSummary } from 'app/components/plaza/compose/SpeciesSummary';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface CardOptionProps {
  readonly species: Species;
  readonly selected: boolean;
  readonly disabled: boolean;
  readonly onPress: () => void;
}

export function CardOption({ species, selected, ...touchableProps }: CardOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={getCommonName(species, useLanguage())}
      aria-checked={selected}
      style={[styles.row, selected && styles.selectedRow]}
      {...touchableProps}
    >
      <SpeciesSummary species={species} />
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        color={selected ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    backgroundColor: palette.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.separator,
  },
  selectedRow: { backgroundColor: palette.accentFill },
}));
