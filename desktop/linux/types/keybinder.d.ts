declare module 'gi://Keybinder?version=3.0' {
  namespace Keybinder {
    function bind(accelerator: string, handler: () => void): boolean;
    function init(): void;
    function supported(): boolean;
  }
  export default Keybinder;
}
