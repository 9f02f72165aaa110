.order-point,
.own-position {
  position: absolute;
  box-sizing: border-box;
  transform: translate(-50%, -50%);
  border-radius: 14px;
  box-shadow: 0 1px 5px rgb(0 0 0 / 30%);
}

.order-point {
  display: grid;
  place-items: center;
  min-width: 28px;
  height: 28px;
  padding: 0 4px;
  border: 2px solid var(--surface);
  background: var(--text);
  color: var(--surface);
}
.order-point.done {
  background: var(--success);
}
.compact-points .order-point {
  min-width: 10px;
  height: 10px;
  padding: 0;
  border: 0;
  box-shadow: none;
  font-size: 0;
}
.compact-points .order-point * {
  display: none;
}
.order-point .site-name {
  position: absolute;
  top: 22px;
  left: 50%;
  transform: translateX(-50%);
  color: var(--text);
  white-space: nowrap;
}

.own-position {
  width: 19px;
  height: 19px;
  border: 3px solid #fff;
  background: #2b8ff0;
}

.check-in-circle,
.accuracy-circle {
  fill: var(--primary);
  fill-opacity: 0.22;
  stroke: none;
}
.check-in-circle {
  stroke: var(--primaryText);
  stroke-width: 1.2;
  stroke-dasharray: 4 4;
}

.track,
.track-gap {
  stroke: var(--track);
  stroke-width: 4;
}
.track-gap {
  stroke-width: 3;
  stroke-dasharray: 0 7;
}
