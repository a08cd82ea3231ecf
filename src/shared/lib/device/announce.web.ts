const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

export function announce(message: string) {
  region.textContent = message;
}

/** A browser reads out the alert role by itself. */
export function announceAlert() {}
