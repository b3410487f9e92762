import type Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import JavaScriptCore from 'gi://JavaScriptCore?version=4.1';
import type WebKit from 'gi://WebKit2?version=4.1';
import { dispatchRequest } from '../bridge/dispatchRequest';
import type { RequestHandlers } from '../bridge/dispatchRequest';
import { EVENT_FUNCTION_NAME, MESSAGE_HANDLER_NAME, PAGE_URL } from '../bridge/protocol';
import type { HostEvent } from '../bridge/protocol';
import { createWebView } from './createWebView';

/** Constant: the event reaches the page as the value of the argument `eventJson`. */
const EVENT_FUNCTION_BODY = `window.${EVENT_FUNCTION_NAME}(eventJson);`;
/** Limits the rate of restarts when the web process keeps failing. */
const RELOAD_DELAY_MS = 1000;

/** Keeps the page loaded, answers its requests and sends it events. */
export class PopoverPage {
  readonly webView: WebKit.WebView;
  private isReady = false;
  private readonly queuedTasks: (() => void)[] = [];

  constructor(
    pageDirectory: Gio.File,
    private readonly handlers: RequestHandlers,
  ) {
    this.webView = createWebView(pageDirectory);

    const contentManager = this.webView.get_user_content_manager();
    contentManager.connect('script-message-with-reply-received', (_manager, message, reply) => {
      void this.handleMessage(message, reply);
      return true;
    });
    contentManager.register_script_message_handler_with_reply(MESSAGE_HANDLER_NAME, null);

    this.webView.connect('web-process-terminated', () => {
      console.warn('The web process terminated. Reloading the page.');
      this.isReady = false;
      setTimeout(() => this.webView.load_uri(PAGE_URL), RELOAD_DELAY_MS);
    });
    this.webView.load_uri(PAGE_URL);
  }

  markReady() {
    this.isReady = true;
    for (const task of this.queuedTasks.splice(0)) task();
  }

  runWhenReady(task: () => void) {
    if (this.isReady) task();
    else this.queuedTasks.push(task);
  }

  sendEvent(event: HostEvent) {
    const eventJson = GLib.Variant.new_string(JSON.stringify(event));
    const args = new GLib.Variant('a{sv}', { eventJson });
    const handleResult = (_webView: unknown, result: Gio.AsyncResult) => {
      // Throws the page's exception, which gjs then logs.
      this.webView.call_async_javascript_function_finish(result);
    };
    this.runWhenReady(() =>
      this.webView.call_async_javascript_function(
        EVENT_FUNCTION_BODY,
        EVENT_FUNCTION_BODY.length,
        args,
        null,
        null,
        null,
        handleResult,
      ),
    );
  }

  private async handleMessage(message: JavaScriptCore.Value, reply: WebKit.ScriptMessageReply) {
    try {
      const resultJson = await dispatchRequest(this.handlers, message.to_string());
      reply.return_value(JavaScriptCore.Value.new_string(message.get_context(), resultJson));
    } catch (error) {
      reply.return_error_message(String(error));
    }
  }
}
