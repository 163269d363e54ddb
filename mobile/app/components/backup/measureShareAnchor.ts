import type { View } from 'react-native';
import type { ShareAnchor } from 'app/adapters/shareSheet';

export function measureShareAnchor(view: View | null): ShareAnchor | undefined {
  let anchor: ShareAnchor | undefined;
  // React Native's new architecture invokes the callback synchronously.
  view?.measureInWindow((x, y, width, height) => {
    anchor = { x, y, width, height };
  });
  return anchor;
}
