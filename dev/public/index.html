<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Pocketfold</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: light-dark(#e2e8f0, #020617);
      }
      #root {
        display: flex;
        position: relative;
        width: 100%;
        height: 100%;
        overflow: hidden;
      }
      #samples {
        display: none;
      }

      /* A desktop window shows the app, and the dialogs that React puts in the body, at a phone's size. */
      @media (pointer: fine) and (min-width: 720px) {
        #root,
        body > div:has([aria-modal]) {
          position: fixed;
          top: 50%;
          left: calc(50% - 140px);
          transform: translate(-50%, -50%);
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          overflow: hidden;
        }
        #root {
          box-shadow:
            0 0 0 1px #94a3b855,
            0 24px 60px #0f172a33;
        }
        #samples {
          display: grid;
          gap: 8px;
          position: fixed;
          left: calc(50% + 90px);
          width: 240px;
          font:
            14px/1.5 Inter_400Regular,
            sans-serif;
        }
        #samples button {
          padding: 12px;
          border: 0;
          border-radius: 12px;
          background: light-dark(#fff, #1e293b);
          font: inherit;
          text-align: left;
          cursor: pointer;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="samples">Sample files. Each arrives as if another app had shared it.</aside>
  </body>
</html>
