:root {
  color-scheme: dark;
  accent-color: #6fe3cf;
}
body {
  margin: 0;
  color: #f3f8f9;
  background: radial-gradient(circle at 40% 30%, #1d3947, #07131a 75%);
  font:
    14px/1.4 Barlow-Medium,
    sans-serif;
}
#root {
  display: flex;
  height: 100dvh;
  align-items: center;
  justify-content: center;
  gap: 48px;
  overflow: clip;
}

.phone {
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  overflow: clip;
  border: 10px solid #020608;
  border-radius: 34px;
  box-shadow:
    0 0 0 1.5px #44606d,
    0 30px 80px #000a;
}

.helm {
  box-sizing: border-box;
  width: 320px;
  max-height: calc(100dvh - 28px);
  padding: 20px;
  overflow: auto;
  border: 1px solid #31505f;
  border-radius: 12px;
  background: #132a36;
}
.helm h1 {
  margin: 0;
  font: 22px Barlow-Bold;
}
.helm p {
  margin: 4px 0 0;
  color: #cfdfe4;
}
.helm fieldset {
  min-width: 0;
  margin: 16px 0 0;
  padding: 0;
  border: 0;
}
.helm legend {
  padding: 0;
  color: #a3bac3;
  font: 12px Barlow-Bold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.helm label {
  display: flex;
  min-height: 34px;
  align-items: center;
  gap: 8px;
}
.helm label > :first-child {
  flex: 1;
}
.helm input[type='range'] {
  width: 110px;
}
.helm select,
.helm button {
  padding: 5px 8px;
  border: 1px solid #44606d;
  border-radius: 8px;
  color: inherit;
  background: #0b1b24;
  font: inherit;
}
.helm button {
  width: 100%;
  margin-top: 12px;
  padding: 10px;
  cursor: pointer;
}
.helm-toggle {
  display: none;
}

@media (max-width: 800px) {
  #root {
    gap: 0;
  }
  .phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  .helm {
    position: fixed;
    top: 14px;
    right: 28px;
    max-width: calc(100vw - 36px);
  }
  .helm-toggle {
    display: block;
    position: fixed;
    bottom: 4px;
    right: 0;
    width: 17px;
    height: 48px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    color: #cfdfe4;
    background: #1d3947;
    font: 12px Barlow-Bold;
    writing-mode: vertical-rl;
  }
  .helm-toggle[aria-expanded='false'] + .helm {
    display: none;
  }
}

.shore {
  width: 100%;
  height: 100%;
  cursor: grab;
  touch-action: none;
}
div.sketch-map {
  position: absolute;
  inset: 0;
  z-index: 0;
  color: #0b1b24;
}
