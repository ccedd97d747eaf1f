import * as L from 'leaflet';

/** The tip of the pin is at the bottom centre of the view box. */
const PIN_SVG = `<svg viewBox="0 0 40 54" aria-hidden="true">
  <path d="M20 52C15 42 2 31 2 20a18 18 0 0 1 36 0c0 11-13 22-18 32z"/>
  <circle cx="20" cy="20" r="6.5"/>
</svg>`;

export function createPinIcon(
  className: 'main-pin' | 'second-pin',
  label?: string,
): L.DivIcon {
  return createIcon(`pin ${className}`, PIN_SVG, label);
}

/** A callout with `label`, or a dot without one. */
export function createMarkerIcon(label?: string): L.DivIcon {
  return createIcon(label ? 'callout' : 'dot', '', label);
}

export function createOwnPositionIcon(): L.DivIcon {
  return createIcon('dot own-position', '');
}

/** The icon is a 0 × 0 box on the coordinate; styles.css positions its content. */
function createIcon(
  className: string,
  graphicHtml: string,
  label?: string,
): L.DivIcon {
  const content = L.DomUtil.create('div', 'content');
  content.innerHTML = graphicHtml;
  if (label) {
    L.DomUtil.create('span', 'label', content).textContent = label;
  }
  return L.divIcon({className, html: content, iconSize: [0, 0]});
}
