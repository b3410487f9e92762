import { parseAddLink } from '../../domain/addLink';
import type { ListenerContext } from '../storeTypes';
import { openNewReminder } from '../thunks/editorThunks';

/** Opens the Editor for each `jotbell://add` link. A link never saves. */
export function startLinkListeners({ dispatch, services: { platform } }: ListenerContext) {
  platform.links.onIncomingUrl((url) => {
    const text = parseAddLink(url);
    if (text !== null) dispatch(openNewReminder({ text }));
  });
}
