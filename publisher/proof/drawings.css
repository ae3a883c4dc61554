svg {
  display: block;
  stroke-linejoin: round;
}
.picture,
.map {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: var(--corner-l);
  background: var(--well);
  object-fit: contain;
}

.sketch {
  flex: none;
  width: 3.5em;
  border-radius: var(--corner-m);
  background: var(--card);
  fill: none;
  stroke: var(--contour);
  stroke-width: 1.2;
}
.sketch .route {
  stroke: var(--route);
  stroke-linecap: round;
  stroke-width: 4;
}

.map > path {
  fill: none;
}
.map .halo {
  stroke: var(--card);
  stroke-width: 22;
}
.map .ascent {
  stroke: var(--route);
  stroke-width: 14;
}
.map .descent {
  stroke: var(--routeEdge);
  stroke-dasharray: 22 20;
  stroke-width: 8;
}
.map .top {
  fill: var(--route);
  stroke: var(--card);
  stroke-width: 6;
}
.map .parking {
  fill: var(--cold);
}
.map .parking text {
  fill: var(--card);
  font-weight: 800;
  text-anchor: middle;
}
.map :is(.place, .scale) {
  fill: var(--text);
  paint-order: stroke;
  stroke: var(--card);
  stroke-width: 8;
}
.map .place {
  font-weight: 700;
  text-anchor: middle;
}
.map .scale path {
  fill: none;
  stroke: var(--text);
  stroke-width: 5;
}

#hatch {
  fill: var(--contour);
}
.profile {
  font-size: 0.875em;
}
.profile > b {
  display: inline-block;
  margin-left: var(--turn);
  translate: -50%;
  white-space: nowrap;
}
.profile svg {
  width: 100%;
  height: 6.5em;
}
.profile p {
  display: flex;
  justify-content: space-between;
  gap: 1em;
}
.profile span + span {
  text-align: right;
}
.profile .ridge {
  fill: none;
  stroke: var(--text);
  stroke-width: 1.5;
  vector-effect: non-scaling-stroke;
}

.swatch,
.stroke {
  display: inline-block;
  margin-right: 0.35em;
  vertical-align: middle;
}
.swatch {
  width: 0.85em;
  height: 0.85em;
  border: 1px solid var(--hairline);
  border-radius: 0.2em;
}
.stroke {
  width: 1.8em;
}
.stroke.ascent {
  border-top: 0.25em solid var(--route);
}
.stroke.descent {
  border-top: 0.18em dashed var(--routeEdge);
}
