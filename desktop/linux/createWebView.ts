import Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import WebKit from 'gi://WebKit2?version=4.1';
import { PAGE_SCHEME, PAGE_URL } from '../bridge/protocol';

const UNKNOWN_STREAM_LENGTH = -1;

function serveFile(request: WebKit.URISchemeRequest, pageDirectory: Gio.File) {
  // As an absolute path, the canonical form has no ".." that could leave `pageDirectory`.
  const path = GLib.canonicalize_filename(request.get_path(), '/');
  const [contentType] = Gio.content_type_guess(path, null);
  try {
    const stream = pageDirectory.resolve_relative_path(`.${path}`).read(null);
    request.finish(stream, UNKNOWN_STREAM_LENGTH, contentType);
  } catch (error) {
    if (!(error instanceof GLib.Error)) throw error;
    request.finish_error(error);
  }
}

function isPageNavigation(decision: WebKit.NavigationPolicyDecision): boolean {
  return decision.get_navigation_action().get_request().get_uri() === PAGE_URL;
}

/** Creates a sandboxed web view that stores nothing, and loads only from `pageDirectory`. */
export function createWebView(pageDirectory: Gio.File): WebKit.WebView {
  const context = WebKit.WebContext.new_ephemeral();
  context.set_sandbox_enabled(true);
  context.set_cache_model(WebKit.CacheModel.DOCUMENT_VIEWER);
  context.register_uri_scheme(PAGE_SCHEME, (request) => serveFile(request, pageDirectory));

  const webView = new WebKit.WebView({
    web_context: context,
    settings: new WebKit.Settings({
      // A page of this size paints quickly without the memory of a GL context.
      hardware_acceleration_policy: WebKit.HardwareAccelerationPolicy.NEVER,
    }),
    visible: true,
  });

  webView.connect('decide-policy', (_webView, decision) => {
    const isRefused =
      decision instanceof WebKit.NavigationPolicyDecision && !isPageNavigation(decision);
    if (isRefused) decision.ignore();
    return isRefused;
  });
  // Outside text fields, the default menu has only Back, Forward and Reload.
  webView.connect('context-menu', (_webView, _menu, _event, hit) => !hit.context_is_editable());
  return webView;
}
