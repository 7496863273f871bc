/* The measures are those of the app's hymn page at size M. The build puts each
   palette's colours in place of the variables, which old browsers lack. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--page);
  overflow: hidden;
}

#root {
  display: flex;
}

#plain {
  background: var(--card);
  color: var(--ink);
  display: none;
  flex-direction: column;
  font:
    16px/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
  height: 100%;
  overflow: auto;
  position: absolute;
  -webkit-text-size-adjust: 100%;
  width: 100%;
  word-wrap: break-word;
  z-index: 1;
}

/* Its class is the reason why it shows. Without flex, it scrolls as a whole. */
#plain[class] {
  display: block;
  display: flex;
}

/* A column of 640 pixels at most. */
#plain > * {
  flex: none;
  margin: 0;
  padding: 8px 16px;
  padding: 8px max(16px, 50% - 304px);
}

#plain header {
  background: var(--bar);
  border-top: env(safe-area-inset-top) solid transparent;
}

#plain h1 {
  align-items: center;
  display: flex;
  font-size: 22px;
  font-weight: 600;
  margin: 0;
  min-height: 40px;
}

#plain h1 b {
  color: var(--deepAccent);
  flex: none;
  font-size: 30px;
  font-weight: 700;
  line-height: 40px;
  margin-right: 12px;
}

#plain h1 span,
#plain section p {
  font:
    19px/1.4 Literata,
    Georgia,
    serif;
}

#plain h2,
#plain p {
  font-size: 16px;
  margin: 0;
}

#plain nav {
  background: var(--page);
  max-height: 25%;
  overflow: auto;
}

#plain nav:empty,
#plain.loading main button,
#plain.old main button {
  display: none;
}

#plain button,
#plain input {
  border: 1px solid var(--accent);
  border-radius: 12px;
  box-sizing: border-box;
  font: inherit;
  font-size: 18px;
  font-weight: 600;
  min-height: 48px;
  min-width: 56px;
  outline-color: var(--accent);
  padding: 0 12px;
}

#plain button {
  background: var(--accent);
  color: var(--onAccent);
}

#plain input,
#plain main button,
#plain nav button {
  background: var(--card);
  color: var(--deepAccent);
}

#plain main button,
#plain nav button {
  margin: 6px 6px 0 0;
}

#plain main {
  display: block;
  flex: 1;
  outline: none;
  overflow: auto;
  -webkit-overflow-scrolling: touch;
  position: relative;
}

#plain main > p {
  color: var(--softInk);
}

#plain section {
  margin: 12px 0 22px;
}

#plain section h2 {
  color: var(--accent);
  line-height: 20px;
}

#plain section p {
  margin-bottom: 7px;
  text-wrap: balance;
}

#plain section span {
  color: var(--echoInk);
}

#plain .chorus {
  border-left: 3px solid var(--rule);
  margin-left: 8px;
  padding-left: 12px;
}

#plain .chorus p {
  font-style: italic;
}

#plain form {
  background: var(--bar);
  border-bottom: env(safe-area-inset-bottom) solid transparent;
}

#plain form p:not(:empty) {
  font-weight: 700;
  margin-bottom: 8px;
}

#plain form div {
  align-items: center;
  display: flex;
}

#plain input {
  flex: 1;
  font-size: 22px;
  margin: 0 8px;
  min-width: 72px;
}

#plain form button {
  flex: none;
}
