import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Avatar } from 'app/components/plaza/Avatar';

interface MemberNameProps {
  readonly nickname: string;
  readonly greyed?: boolean;
}

export function MemberName({ nickname, greyed = false }: MemberNameProps): ReactElement {
  return (
    <View style={styles.row}>
      <Avatar nickname={nickname} size={32} greyed={greyed} />
      <AppText font="system" color={greyed ? 'secondaryText' : 'text'} style={styles.nickname}>
        {nickname}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  nickname: { flexShrink: 1, minWidth: 0, fontWeight: '600' },
});
