/** The same in both themes, and equal to the launch screens of the native projects. */
export const LAUNCH_SCREEN = { backgroundColor: '#10B981', iconColor: '#FFFFFF', iconSize: 96 };
