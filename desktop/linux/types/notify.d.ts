declare module 'gi://Notify?version=0.7' {
  namespace Notify {
    const EXPIRES_NEVER: number;
    class Notification {
      constructor(properties: { summary: string; body: string; icon_name: string });
      add_action(key: string, label: string, handler: () => void): void;
      close(): void;
      connect(signal: 'closed', handler: () => void): number;
      set_timeout(timeoutMs: number): void;
      show(): void;
    }
    function get_server_caps(): string[];
    function get_server_info(): [hasServer: boolean, ...details: string[]];
    function init(applicationName: string): boolean;
  }
  export default Notify;
}
