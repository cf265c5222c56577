<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pegboard</title>
    <link rel="icon" href="/assets/assets/logo.svg" />
    <style>
      @font-face {
        font-family: Poppins-Regular;
        src: url(/assets/assets/fonts/Poppins-Regular.ttf);
      }
      @font-face {
        font-family: Poppins-Medium;
        src: url(/assets/assets/fonts/Poppins-Medium.ttf);
      }
      @font-face {
        font-family: Poppins-SemiBold;
        src: url(/assets/assets/fonts/Poppins-SemiBold.ttf);
      }
      @font-face {
        font-family: Poppins-Bold;
        src: url(/assets/assets/fonts/Poppins-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }

      html {
        background: #dde3ec;
        color-scheme: light dark;
        display: flex;
        height: 100%;
        overflow: hidden;
      }

      /* The transform makes the body contain sheets and dialogs. */
      body {
        background: #10375c;
        height: 100%;
        margin: auto;
        overflow: clip !important;
        transform: translateZ(0);
        width: 100%;
      }

      @media (min-width: 600px) {
        body {
          border-radius: 24px;
          max-height: 844px;
          width: 390px;
        }
      }

      #root {
        display: flex;
        height: 100%;
      }

      #root:empty {
        background: url(/assets/assets/logo.svg) center / 96px no-repeat;
      }

      * {
        scrollbar-width: none;
      }

      /* A field's frame shows its focus. */
      input,
      textarea {
        outline: none;
      }

      /* With display: none, a covered FlashList mounts every row and loses its scroll offset. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // react-native-web reads the window size from visualViewport; report the phone frame.
      window.visualViewport = {
        get width() {
          return document.body.clientWidth;
        },
        get height() {
          return document.body.clientHeight;
        },
        scale: 1,
        addEventListener: window.addEventListener.bind(window),
        removeEventListener: window.removeEventListener.bind(window),
      };

      const isRelease = new URLSearchParams(location.search).has('release');
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&dev=${!isRelease}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>
