import Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import { APPLICATION_NAME } from './application';
import type { PopoverWindow } from './PopoverWindow';

/** The save and open dialogs. The page can reach only a file that the user chose in one. */
export class FileDialogs {
  private pickedFile: Gio.File | null = null;

  constructor(private readonly window: PopoverWindow) {}

  async saveFile(fileName: string, contents: string) {
    const dialog = this.createDialog(Gtk.FileChooserAction.SAVE);
    dialog.set_current_name(fileName);
    const file = await this.chooseFile(dialog);
    const bytes = new TextEncoder().encode(contents);
    file?.replace_contents(bytes, null, false, Gio.FileCreateFlags.PRIVATE, null);
  }

  async pickFile(): Promise<{ sizeBytes: number } | null> {
    this.pickedFile = await this.chooseFile(this.createDialog(Gtk.FileChooserAction.OPEN));
    if (!this.pickedFile) return null;
    const info = this.pickedFile.query_info('standard::size', Gio.FileQueryInfoFlags.NONE, null);
    return { sizeBytes: info.get_size() };
  }

  readPickedFile(): string {
    if (!this.pickedFile) throw new Error('readPickedFile requires a successful pickFile.');
    const [, bytes] = this.pickedFile.load_contents(null);
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  }

  private createDialog(action: Gtk.FileChooserAction): Gtk.FileChooserNative {
    const dialog = new Gtk.FileChooserNative({
      action,
      title: APPLICATION_NAME,
      modal: true,
      do_overwrite_confirmation: true,
    });
    dialog.set_current_folder(GLib.get_home_dir());
    return dialog;
  }

  private async chooseFile(dialog: Gtk.FileChooserNative): Promise<Gio.File | null> {
    const file = (await this.window.runDialog(dialog)) ? dialog.get_file() : null;
    dialog.destroy();
    return file;
  }
}
