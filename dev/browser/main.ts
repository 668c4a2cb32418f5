/** The browser entry: the app alone, or on a wide window beside the dev panel. */
if (window === window.top && window.innerWidth >= 860) {
  void import('./panel/Workbench');
} else {
  void import('./app');
}
