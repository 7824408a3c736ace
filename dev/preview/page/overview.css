.overview {
  --accent: light-dark(#c40034, #ff5c7c);
  --muted-text: light-dark(#55555b, #aeaeb4);

  display: flex;
  flex: 1;
  gap: 28px clamp(32px, 4vw, 72px);
  align-items: safe center;
  justify-content: safe center;
  padding: 16px 24px;
  overflow: auto;
  color: light-dark(#000, #fff);
  background: light-dark(#e2e2e8, #141416);
  font:
    16px/1.4 '-apple-system',
    sans-serif;
}

.guide {
  flex: 0 1 300px;

  h1 {
    margin: 0;
    font-size: 34px;
    letter-spacing: -0.01em;
  }

  h1::before {
    display: block;
    width: 64px;
    height: 64px;
    margin-bottom: 16px;
    border-radius: 22%;
    background: url('app-icon.svg') center / cover;
    content: '';
  }

  h1 span {
    color: var(--accent);
    font-weight: 400;
  }

  p {
    margin: 4px 0 24px;
    color: var(--muted-text);
  }

  ol {
    display: grid;
    gap: 16px;
    margin: 0;
    padding: 0;
    counter-reset: step;
  }

  li {
    display: flex;
    gap: 12px;
    counter-increment: step;
  }

  li::before {
    flex: none;
    width: 24px;
    height: 24px;
    border-radius: 50%;
    color: #fff;
    background: #db003a;
    font-size: 13px;
    font-weight: 600;
    line-height: 24px;
    text-align: center;
    content: counter(step);
  }
}

.devices {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  gap: 28px;
  justify-content: center;
  max-width: 100%;
}

.device {
  width: 406px;
  max-width: 100%;

  header {
    display: flex;
    gap: 18px;
    align-items: center;
    height: 36px;
    padding: 0 24px;
    font-size: 14px;
  }

  h2 {
    flex: 1;
    margin: 0;
    font-size: 15px;
  }

  label {
    display: flex;
    gap: 6px;
    align-items: center;
    color: var(--muted-text);
    cursor: pointer;
  }

  input {
    width: 34px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    background: radial-gradient(circle, #fff 7.5px, transparent 8.5px) left / 20px no-repeat #8a8a90;
    appearance: none;
    cursor: inherit;
    transition: background 0.15s;
  }

  input:checked {
    background-color: #db003a;
    background-position: right;
  }

  a {
    color: var(--accent);
    font-weight: 500;
    text-decoration: none;
  }

  a:hover {
    text-decoration: underline;
  }

  iframe {
    display: block;
    box-sizing: border-box;
    width: 100%;
    height: clamp(600px, 100vh - 72px, 860px);
    border: 8px solid light-dark(#1c1c1e, #3a3a3c);
    border-radius: 40px;
    box-shadow: 0 16px 40px rgb(0 0 0 / 18%);
  }
}

@media (width < 1180px) {
  .overview {
    flex-direction: column;
    justify-content: start;
    padding: 24px 8px;
  }

  .guide {
    flex: none;
    max-width: 808px;
    padding: 0 16px;

    h1::before {
      display: none;
    }

    ol {
      grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
    }
  }
}
