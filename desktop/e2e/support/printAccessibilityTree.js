/* global ARGV, print */
// Runs on gjs. Prints the JSON of every control that a screen reader would find, and scrolls the
// one whose label is the first argument into view.
import Atspi from 'gi://Atspi?version=2.0';

const [scrollToLabel] = ARGV;

function listControls(node) {
  if (scrollToLabel && node.get_name() === scrollToLabel) node.scroll_to(Atspi.ScrollType.ANYWHERE);
  const { x, y, width, height } =
    node.get_component_iface()?.get_extents(Atspi.CoordType.SCREEN) ?? {};
  const control = {
    // Later releases of AT-SPI call this role "button".
    role: node.get_role_name().replace('push button', 'button'),
    name: node.get_name(),
    isFocused: node.get_state_set().contains(Atspi.StateType.FOCUSED),
    bounds: { x, y, width, height },
  };
  const children = Array.from({ length: node.get_child_count() }, (_, index) =>
    node.get_child_at_index(index),
  );
  return [control, ...children.flatMap(listControls)];
}

print(JSON.stringify(listControls(Atspi.get_desktop(0))));
