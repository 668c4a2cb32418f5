.workbench {
  flex: 1;
  min-width: 0;
  display: flex;
  justify-content: center;
  gap: 32px;
  padding: 20px;
  background: #e2e8f0;
  color: #0f172a;
  font:
    14px system-ui,
    sans-serif;
}
iframe {
  flex: none;
  width: 390px;
  max-height: 844px;
  border: 10px solid #0f172a;
  border-radius: 36px;
  background: #fff;
}
aside {
  flex: 0 1 620px;
  min-width: 0;
  overflow: auto;
}
section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 12px;
  background: #fff;
  overflow-x: auto;
}
h2 {
  margin: 0 0 8px;
  font-size: 13px;
  letter-spacing: 0.8px;
  text-transform: uppercase;
  color: #1d4ed8;
}
p {
  margin: 8px 0 0;
  color: #475569;
}
td {
  padding: 2px 12px 2px 0;
}
code {
  user-select: all;
  white-space: nowrap;
  font-size: 12px;
}
pre {
  max-height: 240px;
  overflow: auto;
  font-size: 12px;
}
summary {
  padding: 3px 0;
  cursor: pointer;
}
.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
  white-space: nowrap;
}
.row > :is(select, input) {
  flex: 1;
  min-width: 0;
}
.row > * {
  padding: 4px 8px;
  font: inherit;
}
