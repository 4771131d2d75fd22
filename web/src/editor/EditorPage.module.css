.page {
  display: grid;
  flex: 1;
  grid-template:
    'devices editor panes' fit-content(45%)
    'scripts editor panes' minmax(0, 1fr)
    / 240px minmax(0, 1fr) clamp(320px, 30%, 520px);
  min-height: 0;
}

.editor {
  display: flex;
  grid-area: editor;
  flex-direction: column;
  min-height: 0;
  border-inline: var(--border);
  background: var(--color-surface);
}

.panes {
  display: grid;
  grid-area: panes;
  grid-template: repeat(2, minmax(0, 1fr)) / minmax(0, 1fr);
  min-height: 0;
}

@media (width < 1080px) {
  .page {
    flex: none;
    grid-template:
      'devices scripts' auto
      'editor editor' 75dvh
      'panes panes' auto
      / minmax(0, 1fr) minmax(0, 1fr);
  }

  .editor {
    border-block: var(--border);
    border-inline: 0;
  }

  .panes {
    grid-auto-rows: 440px;
    grid-template: none / repeat(auto-fit, minmax(320px, 1fr));
  }
}

@media (width < 560px) {
  .page {
    grid-template: 'devices' auto 'scripts' auto 'editor' 75dvh 'panes' auto / minmax(0, 1fr);
  }
}
