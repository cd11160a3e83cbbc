body {
  margin: 0;
  background: #171a21;
  color: #f0f2f5;
  font: 14px / 20px Inter-Regular;
}

#root {
  display: flex;
  box-sizing: border-box;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 16px;
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #000;
  border-radius: 56px;
  outline: 2px solid #3a4150;
  background: #000;
}

.phone.small {
  width: 320px;
  height: 568px;
  border-width: 48px 10px;
  border-radius: 40px;
}

.panel {
  width: 340px;
  height: min(844px, 100%);
  overflow-y: auto;

  h1 {
    margin: 0 0 16px;
    font: 22px / 28px InterDisplay-ExtraBold;
  }

  h2 {
    margin: 28px 0 10px;
    font: 15px Inter-SemiBold;
  }

  p,
  pre,
  small {
    margin: 6px 0;
    color: #a9b1c0;
    font: inherit;
    overflow-wrap: anywhere;
    white-space: pre-wrap;
  }

  button,
  input[name] {
    padding: 8px 12px;
    border: 1px solid #3a4150;
    border-radius: 8px;
    background: #232834;
    color: inherit;
    font: inherit;
  }

  button,
  summary,
  label {
    cursor: pointer;
  }

  button:hover {
    background: #303746;
  }

  label {
    display: flex;
    justify-content: space-between;
    padding: 6px 0;
  }

  form,
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 6px;
  }

  input[name] {
    flex: 1;
  }

  details,
  .notification {
    margin-bottom: 8px;
  }

  .notification {
    display: grid;
    width: 100%;
    text-align: left;
  }
}
