declare module 'gi://Gdk?version=3.0' {
  namespace Gdk {
    const CURRENT_TIME: number;
    enum WindowTypeHint {
      DIALOG,
    }
    interface Rectangle {
      x: number;
      y: number;
      width: number;
      height: number;
    }
    type Window = object;
    type Visual = object;
    class RGBA {
      constructor(channels: RGBA);
      alpha: number;
    }
    interface Screen {
      get_active_window(): Window | null;
      get_rgba_visual(): Visual | null;
      is_composited(): boolean;
    }
    interface Device {
      get_position(): [screen: Screen, x: number, y: number];
    }
    interface Display {
      get_default_seat(): { get_pointer(): Device };
      get_monitor_at_point(x: number, y: number): { get_workarea(): Rectangle };
    }
    function set_allowed_backends(backends: string): void;
  }
  export default Gdk;
}

declare module 'gi://GdkX11?version=3.0' {
  namespace GdkX11 {
    class X11Window {
      get_xid(): number;
    }
    function x11_get_server_time(window: X11Window): number;
  }
  export default GdkX11;
}

declare module 'gi://Gtk?version=3.0' {
  import type Gdk from 'gi://Gdk?version=3.0';
  import type Gio from 'gi://Gio';

  namespace Gtk {
    enum FileChooserAction {
      OPEN,
      SAVE,
    }
    enum ResponseType {
      ACCEPT,
      CANCEL,
    }
    const Settings: { get_default(): { gtk_application_prefer_dark_theme: boolean } };
    class Application {
      constructor(properties: { application_id: string });
      add_action(action: Gio.SimpleAction): void;
      connect(signal: 'startup' | 'activate' | 'shutdown', handler: () => void): number;
      quit(): void;
      run(args: string[]): number;
      set_accels_for_action(actionName: string, accelerators: string[]): void;
    }
    class Widget {
      readonly visible: boolean;
      get_display(): Gdk.Display;
      get_screen(): Gdk.Screen;
      get_window(): Gdk.Window | null;
      hide(): void;
      hide_on_delete(): true;
      realize(): void;
      set_app_paintable(isPaintable: boolean): void;
      set_visual(visual: Gdk.Visual | null): void;
    }
    class Menu extends Widget {
      append(item: MenuItem): void;
      popup_at_pointer(event: null): void;
    }
    class MenuItem extends Widget {
      constructor(properties: { label: string; visible: boolean });
      connect(signal: 'activate', handler: () => void): number;
      set_label(label: string): void;
    }
    class Window extends Widget {
      constructor(properties: {
        application: Application;
        child: Widget;
        decorated: boolean;
        height_request: number;
        resizable: boolean;
        skip_pager_hint: boolean;
        skip_taskbar_hint: boolean;
        title: string;
        type_hint: Gdk.WindowTypeHint;
        width_request: number;
      });
      readonly is_active: boolean;
      connect(signal: 'delete-event', handler: () => boolean): number;
      connect(signal: 'notify::is-active', handler: () => void): number;
      move(x: number, y: number): void;
      present_with_time(time: number): void;
      set_focus(widget: Widget): void;
      set_keep_above(isAbove: boolean): void;
    }
    class FileChooserNative {
      constructor(properties: {
        action: FileChooserAction;
        do_overwrite_confirmation: boolean;
        modal: boolean;
        title: string;
      });
      connect(signal: 'response', handler: (dialog: this, type: ResponseType) => void): number;
      destroy(): void;
      get_file(): Gio.File | null;
      set_current_folder(path: string): void;
      set_current_name(name: string): void;
      set_transient_for(parent: Window): void;
      show(): void;
    }
    class StatusIcon {
      constructor(properties: { title: string });
      connect(signal: 'activate' | 'popup-menu', handler: () => void): number;
      get_geometry(): [isKnown: boolean, screen: Gdk.Screen, area: Gdk.Rectangle];
      is_embedded(): boolean;
      set_from_gicon(icon: Gio.Icon): void;
    }
  }
  export default Gtk;
}
