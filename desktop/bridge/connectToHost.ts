import { HostBridge } from './HostBridge';
import { EVENT_FUNCTION_NAME, MESSAGE_HANDLER_NAME } from './protocol';

declare global {
  interface Window {
    webkit: {
      messageHandlers: {
        [MESSAGE_HANDLER_NAME]: { postMessage(message: string): Promise<string> };
      };
    };
    [EVENT_FUNCTION_NAME]: (eventJson: string) => void;
  }
}

/** WKWebView and WebKitGTK give the page the same `messageHandlers` API. */
export function connectToHost(): HostBridge {
  const messageHandler = window.webkit.messageHandlers[MESSAGE_HANDLER_NAME];
  const bridge = new HostBridge((requestJson) => messageHandler.postMessage(requestJson));
  window[EVENT_FUNCTION_NAME] = (eventJson) => bridge.dispatchEvent(eventJson);
  return bridge;
}
