* {
  box-sizing: border-box;
}
body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  min-height: 100vh;
  margin: 0;
  background: #1d1f22;
  color: #f4f5f2;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
#phone {
  position: relative;
  flex: none;
  width: 410px;
  height: min(864px, 100vh - 24px);
  padding: 22px 0 18px;
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 44px;
  background: #101113;
  box-shadow: 0 0 0 2px #363a40;
}
#phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}
.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 12px;
  background: linear-gradient(160deg, #28405c, #141a26);
}
#panel {
  width: 340px;
  max-height: min(864px, 100vh - 24px);
  padding-right: 8px;
  overflow-y: auto;
  color-scheme: dark;
}
section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px 0;
  border-bottom: 1px solid #363a40;
}
section > :not(button) {
  width: 100%;
  margin: 0;
}
h2 {
  color: #a3a8af;
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
p {
  color: #a3a8af;
}
label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 28px;
}
button,
select,
::file-selector-button {
  padding: 6px 10px;
  border: 1px solid #363a40;
  border-radius: 6px;
  background: #26292d;
  color: #f4f5f2;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.4;
}
input,
select {
  max-width: 60%;
}
input,
progress {
  accent-color: #d4ff3a;
}
a {
  color: #d4ff3a;
}
ul {
  padding: 0;
  list-style: none;
}

@media (max-width: 820px) {
  body {
    display: block;
  }
  #phone {
    width: 100%;
    height: 100dvh;
    padding: 0;
    border: 0;
    border-radius: 0;
  }
  #panel {
    width: auto;
    max-height: none;
    padding: 0 16px;
  }
}
