@tailwind base;
@tailwind utilities;

/* What a View and a Text start from, for the web's bare primitives. */
@layer base {
  html {
    font-family:
      -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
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
