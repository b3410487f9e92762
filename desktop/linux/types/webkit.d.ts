declare module 'gi://JavaScriptCore?version=4.1' {
  namespace JavaScriptCore {
    type Context = object;
    class Value {
      static new_string(context: Context, value: string): Value;
      get_context(): Context;
      to_string(): string;
    }
  }
  export default JavaScriptCore;
}

declare module 'gi://WebKit2?version=4.1' {
  import type Gdk from 'gi://Gdk?version=3.0';
  import type Gio from 'gi://Gio';
  import type GLib from 'gi://GLib';
  import type Gtk from 'gi://Gtk?version=3.0';
  import type JavaScriptCore from 'gi://JavaScriptCore?version=4.1';

  namespace WebKit {
    enum CacheModel {
      DOCUMENT_VIEWER,
    }
    enum HardwareAccelerationPolicy {
      NEVER,
    }
    enum UserContentInjectedFrames {
      TOP_FRAME,
    }
    enum UserStyleLevel {
      USER,
    }
    type UserStyleSheet = object;
    const UserStyleSheet: {
      new: (
        source: string,
        frames: UserContentInjectedFrames,
        level: UserStyleLevel,
        allowList: null,
        blockList: null,
      ) => UserStyleSheet;
    };
    interface HitTestResult {
      context_is_editable(): boolean;
    }
    interface ScriptMessageReply {
      return_error_message(message: string): void;
      return_value(value: JavaScriptCore.Value): void;
    }
    interface URISchemeRequest {
      finish(stream: Gio.InputStream, length: number, contentType: string): void;
      finish_error(error: GLib.Error): void;
      get_path(): string;
    }
    interface UserContentManager {
      add_style_sheet(styleSheet: UserStyleSheet): void;
      connect(
        signal: 'script-message-with-reply-received',
        handler: (
          manager: this,
          message: JavaScriptCore.Value,
          reply: ScriptMessageReply,
        ) => boolean,
      ): number;
      register_script_message_handler_with_reply(name: string, worldName: null): boolean;
    }
    class PolicyDecision {
      ignore(): void;
    }
    class NavigationPolicyDecision extends PolicyDecision {
      get_navigation_action(): { get_request(): { get_uri(): string } };
    }
    class Settings {
      constructor(properties: Settings);
      hardware_acceleration_policy: HardwareAccelerationPolicy;
    }
    class WebContext {
      static new_ephemeral(): WebContext;
      register_uri_scheme(scheme: string, handler: (request: URISchemeRequest) => void): void;
      set_cache_model(model: CacheModel): void;
      set_sandbox_enabled(isEnabled: boolean): void;
    }
    class WebView extends Gtk.Widget {
      constructor(properties: { settings: Settings; visible: boolean; web_context: WebContext });
      call_async_javascript_function(
        body: string,
        length: number,
        args: GLib.Variant,
        worldName: null,
        sourceUri: null,
        cancellable: null,
        callback: (webView: this, result: Gio.AsyncResult) => void,
      ): void;
      call_async_javascript_function_finish(result: Gio.AsyncResult): JavaScriptCore.Value;
      connect(
        signal: 'context-menu',
        handler: (webView: this, menu: object, event: object, hit: HitTestResult) => boolean,
      ): number;
      connect(
        signal: 'decide-policy',
        handler: (webView: this, decision: PolicyDecision) => boolean,
      ): number;
      connect(signal: 'web-process-terminated', handler: () => void): number;
      get_user_content_manager(): UserContentManager;
      load_uri(uri: string): void;
      set_background_color(color: Gdk.RGBA): void;
    }
  }
  export default WebKit;
}
