:root {
  color-scheme: light dark;
  font-family: Figtree-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  outline: none;
}

/*
 * An iframe cannot set env(safe-area-inset-*), so the phone frame overrides the padding of the element
 * through which react-native-safe-area-context reads those values.
 */
.framed body > [style*='safe-area-inset'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

.desktop {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: safe center;
  padding: 16px;
  overflow: auto;
  background: light-dark(#eae2d6, #352e48);
}

.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 10px solid black;
  border-radius: 56px;
  box-shadow: 0 24px 64px #0004;

  iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
  }

  &::before,
  &::after {
    position: absolute;
    left: 50%;
    content: '';
    border-radius: 16px;
    pointer-events: none;
    translate: -50%;
  }

  /* Camera cutout */
  &::before {
    top: 10px;
    width: 110px;
    height: 30px;
    background: black;
  }

  /* Home indicator */
  &::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: gray;
  }
}

.controls {
  flex: none;
  width: 270px;
  overflow: hidden;
  color: black;
  color-scheme: light;
  background: white;
  border-radius: 16px;

  fieldset {
    display: grid;
    gap: 8px;
    margin: 0 16px 16px;
    padding: 8px 0 0;
    border: 0;
  }
}

dialog {
  border: 0;
  border-radius: 20px;

  &::backdrop {
    background: #0008;
  }

  form {
    display: grid;
    gap: 16px;
    min-width: 200px;
  }

  img,
  pre {
    max-width: 100%;
    max-height: 60vh;
    margin: 0 auto;
    overflow: auto;
  }

  footer {
    display: flex;
    gap: 16px;
    align-items: center;
    justify-content: end;
  }

  button,
  input {
    min-height: 44px;
    padding: 0 16px;
    font: inherit;
  }
}

/* SVG ids are global in a document, and a gradient or clip path under `display: none` does not
   render. An inactive screen would therefore break the same picture on the active screen. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;

  clipPath {
    visibility: visible;
  }
}
