import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useAccountState } from 'app/community/CommunityProvider';
import { MemberSessionProvider } from 'app/community/MemberSessionProvider';
import { LoadingState } from 'app/components/common/LoadingState';
import { GuestInvitation } from 'app/components/plaza/GuestInvitation';
import { useStackNavigation } from 'app/navigation/routes';

interface MemberGateProps {
  /** Sends a guest who opens the screen to Account, instead of waiting for a tap on the invitation. */
  readonly redirectsGuests?: boolean;
  readonly children: ReactNode;
}

/** Renders `children` for a member and an invitation for a guest. Opens Account when the server ends the session. */
export function MemberGate({ redirectsGuests = false, children }: MemberGateProps): ReactElement {
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isRestoring = useAccountState((state) => state.isRestoring);
  const session = useAccountState((state) => state.session);
  const hasUnseenSessionEnd = useAccountState((state) => state.sessionEnd?.isAcknowledged === false);
  const isFirstVisit = useRef(true);

  useEffect(() => {
    if (isRestoring || !isFocused) return;
    const shouldRedirect = hasUnseenSessionEnd || (redirectsGuests && isFirstVisit.current);
    isFirstVisit.current = false;
    if (session === null && shouldRedirect) {
      navigation.navigate('Account', { returnAfterSignIn: true }, { pop: true });
    }
  }, [hasUnseenSessionEnd, isFocused, isRestoring, navigation, redirectsGuests, session]);

  if (isRestoring) return <LoadingState />;
  if (session === null) return <GuestInvitation />;
  return <MemberSessionProvider session={session}>{children}</MemberSessionProvider>;
}
