declare module 'gi://GLib' {
  namespace GLib {
    enum FileError {
      NOENT,
    }
    enum FileSetContentsFlags {
      CONSISTENT,
      DURABLE,
    }
    class Error {
      matches(domain: typeof FileError, code: FileError): boolean;
    }
    class Variant {
      constructor(signature: 'a{sv}', values: Record<string, Variant>);
      static new_string(value: string): Variant;
      get_boolean(): boolean;
      get_child_value(index: number): Variant;
    }
    function canonicalize_filename(path: string, relativeTo: string): string;
    function file_get_contents(path: string): [true, Uint8Array];
    function file_set_contents_full(
      path: string,
      contents: Uint8Array,
      flags: number,
      mode: number,
    ): void;
    function get_home_dir(): string;
    /** In microseconds. */
    function get_monotonic_time(): number;
    function get_user_config_dir(): string;
    function get_user_data_dir(): string;
    function markup_escape_text(text: string, length: -1): string;
    function mkdir_with_parents(path: string, mode: number): number;
    function path_get_dirname(path: string): string;
    function set_application_name(name: string): void;
    function set_prgname(name: string): void;
  }
  export default GLib;
}

declare module 'gi://Gio' {
  import type GLib from 'gi://GLib';

  namespace Gio {
    enum BusNameWatcherFlags {
      NONE,
    }
    enum BusType {
      SYSTEM,
    }
    enum DBusSignalFlags {
      NONE,
    }
    enum FileCreateFlags {
      PRIVATE,
    }
    enum FileQueryInfoFlags {
      NONE,
    }
    type AsyncResult = object;
    type InputStream = object;
    type Icon = object;
    const BytesIcon: { new: (bytes: Uint8Array) => Icon };
    class AppInfo {
      static get_all(): AppInfo[];
      static launch_default_for_uri(uri: string, context: null): void;
      get_id(): string;
      launch(files: File[], context: null): void;
    }
    class DBusConnection {
      signal_subscribe(
        sender: string,
        interfaceName: string,
        signalName: string,
        objectPath: string,
        firstArgument: null,
        flags: DBusSignalFlags,
        callback: (
          connection: this,
          sender: string,
          objectPath: string,
          interfaceName: string,
          signalName: string,
          parameters: GLib.Variant,
        ) => void,
      ): number;
    }
    class File {
      static new_for_path(path: string): File;
      static new_for_uri(uri: string): File;
      delete(cancellable: null): void;
      get_path(): string;
      load_contents(cancellable: null): [true, Uint8Array, string];
      query_info(
        attributes: string,
        flags: FileQueryInfoFlags,
        cancellable: null,
      ): { get_size(): number };
      read(cancellable: null): InputStream;
      replace_contents(
        contents: Uint8Array,
        etag: null,
        makeBackup: boolean,
        flags: FileCreateFlags,
        cancellable: null,
      ): void;
      resolve_relative_path(path: string): File;
    }
    class SimpleAction {
      constructor(properties: { name: string });
      connect(signal: 'activate', handler: () => void): number;
    }
    function bus_watch_name(
      busType: BusType,
      name: string,
      flags: BusNameWatcherFlags,
      onAppeared: (connection: DBusConnection) => void,
      onVanished: null,
    ): number;
    function content_type_guess(
      path: string,
      data: null,
    ): [contentType: string, isUncertain: boolean];
  }
  export default Gio;
}
