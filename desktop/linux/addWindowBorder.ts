import Gdk from 'gi://Gdk?version=3.0';
import type Gtk from 'gi://Gtk?version=3.0';
import WebKit from 'gi://WebKit2?version=4.1';

const CORNER_RADIUS = 12;

/** GTK cannot clip a web view, so the page draws the border. Round corners need a compositor. */
export function addWindowBorder(window: Gtk.Window, webView: WebKit.WebView) {
  const screen = window.get_screen();
  const hasCompositor = screen.is_composited();
  if (hasCompositor) {
    window.set_visual(screen.get_rgba_visual());
    window.set_app_paintable(true);
    webView.set_background_color(new Gdk.RGBA({ alpha: 0 }));
  }

  const styleSheet = WebKit.UserStyleSheet.new(
    `#root {
      box-sizing: border-box;
      border: 1px solid rgb(128 128 128 / 50%);
      border-radius: ${hasCompositor ? CORNER_RADIUS : 0}px;
    }`,
    WebKit.UserContentInjectedFrames.TOP_FRAME,
    WebKit.UserStyleLevel.USER,
    null,
    null,
  );
  webView.get_user_content_manager().add_style_sheet(styleSheet);
}
