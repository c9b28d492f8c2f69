@tailwind base;
@tailwind utilities;

/* What a View and a Text start from, for the web's bare primitives. */
@layer base {
  html {
    font-family:
      -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    background-color: var(--color-page);
  }

  .box {
    position: relative;
    z-index: 0;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    min-width: 0;
    min-height: 0;
  }

  /* :where, so that a utility class still wins. */
  :where(button).box {
    align-items: stretch;
    text-align: start;
    user-select: none;
  }

  button[aria-disabled='true'] {
    cursor: default;
  }

  .span {
    position: relative;
    min-width: 0;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
}

/* Phones take nothing from here. */
@supports (display: grid) {
  .glyph {
    flex-shrink: 0;
    width: 1.25em;
    font-family: icons;
    font-weight: 400;
    line-height: 1.25;
    text-align: center;
  }

  .glyph::before {
    content: attr(data-glyph);
  }

  .span.unscaled {
    font-size: 12px;
    line-height: 16px;
  }

  [data-shield='buttons'] .guarded,
  [data-shield='everything'] .guarded,
  [data-shield='everything'] .instant {
    pointer-events: none;
  }

  .key > * {
    pointer-events: none;
  }

  .key:active > * {
    transform: translateY(2px);
  }

  .key[data-next] > * {
    outline: 3px solid var(--color-select-edge);
    outline-offset: -2px;
  }

  button {
    touch-action: manipulation;
  }

  @media (prefers-reduced-motion: no-preference) {
    .appear-pop {
      animation: pop theme('transitionDuration.usual') ease-out;
    }
    .appear-shake {
      animation: shake theme('transitionDuration.usual') ease-out;
    }
    .appear-rise {
      animation: rise theme('transitionDuration.slow') ease-out;
    }
  }

  @keyframes pop {
    0% {
      transform: scale(0.8);
    }
    50% {
      transform: scale(1.06);
    }
  }

  @keyframes shake {
    25% {
      transform: translateX(-5px);
    }
    50% {
      transform: translateX(5px);
    }
    75% {
      transform: translateX(-3px);
    }
  }

  @keyframes rise {
    0% {
      transform: translateY(12px);
    }
  }
}
