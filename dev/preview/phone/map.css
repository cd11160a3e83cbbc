.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  border-radius: inherit;
  background-image: url('./map-texture.jpg');
  cursor: grab;
  pointer-events: auto;
  touch-action: none;
  user-select: none;
}

.map.static,
.map-marker * {
  pointer-events: none !important;
}

.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  translate: -50% -50%;
  cursor: pointer;
}

.map-marker.bottom {
  translate: -50% -100%;
}

.map-user-position {
  position: absolute;
  width: 14px;
  height: 14px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #0a84ff;
  box-shadow: 0 0 0 10px #0a84ff33;
  translate: -50% -50%;
}
