const MAX_PHONE_WIDTH = 500;

export function isDesktopWindow() {
  return window.innerWidth > MAX_PHONE_WIDTH;
}

/** Loads the preview in an iframe, so that portals and window dimensions are phone-sized too. */
export default function PhoneFrame() {
  return <iframe className="phone-frame" title="Serwo" src={window.location.href} />;
}
