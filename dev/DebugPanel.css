.debug-panel {
  width: 280px;
  padding: 0 16px;
  overflow-y: auto;
  border-inline-start: 1px solid GrayText;
  font:
    13px system-ui,
    sans-serif;
}

.debug-panel h2 {
  font-size: 14px;
}

.debug-panel label {
  display: flex;
  justify-content: space-between;
  margin: 6px 0;
  text-transform: capitalize;
}

.debug-panel ul {
  padding: 0;
  list-style: none;
}

.debug-panel p {
  margin: 12px 0 4px;
  overflow-wrap: anywhere;
}
