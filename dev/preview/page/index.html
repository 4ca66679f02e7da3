<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clubroom preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="styles.css" />
  </head>
  <body>
    <header>
      <h1>Clubroom</h1>
      <p>
        Two members, two phones. Send a message under Chats on one and watch it arrive on the other.
      </p>
    </header>
    <main>
      <iframe class="inbox" title="Inbox" src="/inbox"></iframe>
    </main>
    <template>
      <section>
        <div class="controls">
          <select aria-label="Sign in as"></select>
          <button type="button" aria-pressed="false">Rotate</button>
        </div>
        <div class="phone">
          <iframe
            allow="
              camera;
              microphone;
              clipboard-write;
              autoplay;
              fullscreen;
              publickey-credentials-create;
              publickey-credentials-get;
            "
          ></iframe>
        </div>
      </section>
    </template>
    <script type="module">
      const PHONE_COUNT = 2;
      const PHONE_HEIGHT_PX = 780;
      /** The page's header, a phone's controls and bezel, and the margins. */
      const RESERVED_HEIGHT_PX = 150;
      const MIN_SCALE = 0.6;

      function updateScale() {
        const scale = Math.min(1, (innerHeight - RESERVED_HEIGHT_PX) / PHONE_HEIGHT_PX);
        document.body.style.setProperty('--scale', Math.max(MIN_SCALE, scale));
      }

      function createPhone(index, logins) {
        const section = document
          .querySelector('template')
          .content.firstElementChild.cloneNode(true);
        const [select, button, frame] = section.querySelectorAll('select, button, iframe');
        section.ariaLabel = frame.title = `Phone ${index + 1}`;
        // The app keeps a separate session and storage for each frame name.
        frame.name = `phone-${index + 1}`;
        frame.src = logins[index].url;
        select.append(...logins.map(({ label, url }) => new Option(label, url)));
        select.selectedIndex = index;
        select.addEventListener('change', () => (frame.src = select.value));
        button.addEventListener('click', () => {
          button.ariaPressed = section.classList.toggle('landscape');
        });
        return section;
      }

      updateScale();
      addEventListener('resize', updateScale);
      const logins = await (await fetch('logins.json')).json();
      for (let index = 0; index < PHONE_COUNT; index++) {
        document.querySelector('.inbox').before(createPhone(index, logins));
      }
    </script>
  </body>
</html>
