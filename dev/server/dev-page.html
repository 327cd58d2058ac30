<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Renolark dev page</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      max-width: 760px;
      margin: 0 auto;
      padding: 32px 20px;
      background: #141312;
      color: #eee9e3;
      color-scheme: dark;
      font:
        16px/1.5 system-ui,
        sans-serif;
    }
    h1,
    h2 {
      font-family: Georgia, serif;
      font-weight: 400;
    }
    h2 {
      margin-top: 32px;
      color: #dfc094;
    }
    form,
    #photos {
      display: flex;
      flex-wrap: wrap;
      gap: 12px;
    }
    img {
      width: 180px;
      border-radius: 8px;
    }
    input,
    select {
      padding: 8px;
      font: inherit;
    }
  </style>
  <h1>Renolark dev page</h1>
  <h2>Inbox</h2>
  <ul id="inbox"></ul>
  <h2>Test logins</h2>
  <ul id="logins"></ul>
  <h2>Model stand-in</h2>
  <form id="model">
    <label
      >Mode
      <select name="mode">
        <option>ok</option>
        <option>fail</option>
        <option>timeout</option>
        <option>refuse</option>
        <option>no_room</option>
      </select></label
    >
    <label>Image time in ms <input name="delayMs" type="number" min="0" step="500" /></label>
    <label
      >Safety flag
      <select name="safetyTopic">
        <option value="">none</option>
        <option>electrical</option>
        <option>load_bearing</option>
        <option>gas</option>
        <option>water_main</option>
        <option>asbestos</option>
      </select></label
    >
  </form>
  <h2>Photos to try</h2>
  <p>Click one to download it, then pick it in the app with the matching room.</p>
  <div id="photos">
    <a href="/photos/bathroom.jpg" download><img src="/photos/bathroom.jpg" alt="Bathroom" /></a>
    <a href="/photos/kitchen.jpg" download><img src="/photos/kitchen.jpg" alt="Kitchen" /></a>
    <a href="/photos/living_room.jpg" download><img src="/photos/living_room.jpg" alt="Living room" /></a>
    <a href="/photos/terrace.jpg" download><img src="/photos/terrace.jpg" alt="Terrace" /></a>
  </div>
  <script type="module">
    const fetchJson = async (path) => (await fetch(path)).json();
    function renderList(id, lines) {
      const items = lines.map((line) => Object.assign(document.createElement('li'), { textContent: line }));
      document.getElementById(id).replaceChildren(...items);
    }
    async function renderInbox() {
      const lines = (await fetchJson('/mail')).slice(0, 10).map(({ to, subject }) => `${to}: ${subject}`);
      renderList('inbox', lines.length > 0 ? lines : ['No mail yet.']);
    }
    renderInbox();
    setInterval(renderInbox, 2000);
    renderList(
      'logins',
      (await fetchJson('/logins')).map(({ email, label }) => `${email}: ${label}`),
    );

    const form = document.getElementById('model');
    const behaviour = await fetchJson('/model');
    form.mode.value = behaviour.mode;
    form.delayMs.value = behaviour.delayMs;
    form.safetyTopic.value = behaviour.safetyTopics[0] ?? '';
    form.addEventListener('submit', (event) => event.preventDefault());
    form.addEventListener('change', () => {
      const safetyTopics = form.safetyTopic.value ? [form.safetyTopic.value] : [];
      const body = JSON.stringify({
        mode: form.mode.value,
        delayMs: Number(form.delayMs.value),
        safetyTopics,
      });
      fetch('/model', { method: 'PUT', headers: { 'content-type': 'application/json' }, body });
    });
  </script>
</html>
