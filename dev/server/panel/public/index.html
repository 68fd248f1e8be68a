<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ouiallo dev panel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/assets/panel.css" />
    <script type="module" src="/dev/assets/panel.js"></script>
  </head>
  <body>
    <header>
      <h1>Ouiallo <span>dev panel</span></h1>
      <p id="ai-mode" class="badge"></p>
    </header>
    <p id="notice" role="status"></p>
    <main>
      <section class="wide">
        <h2>Learners</h2>
        <p>Ring a learner now, or change a plan without a purchase.</p>
        <ul id="users" data-empty="No learners yet. Tap Start in the app."></ul>
      </section>

      <section>
        <h2>Server clock</h2>
        <p>Moves call limits, schedules, plans and reviews. It cannot go back.</p>
        <strong id="clock" class="value"></strong>
        <div id="clock-steps" class="controls"></div>
      </section>

      <section>
        <h2>Store</h2>
        <p>What the fake store does on the paywall.</p>
        <label>
          Billing scenario
          <select id="billing-scenario">
            <option value="trial_eligible">Eligible for the free trial</option>
            <option value="active">Has an active plan to restore</option>
            <option value="lapsed">Has a lapsed plan</option>
            <option value="refused">Refuses the purchase</option>
            <option value="slow">Answers slowly</option>
            <option value="not_on_sale">Has no plans on sale</option>
          </select>
        </label>
      </section>

      <section data-fake-ai>
        <h2>Next learner line</h2>
        <p>The fake transcriber cannot hear. It returns queued lines first, then the script’s.</p>
        <strong id="learner-line" class="value" lang="fr"></strong>
        <form id="transcript-form" class="controls">
          <input name="transcript" aria-label="Line to queue" placeholder="How do I say I’m hungry?" required />
          <button class="primary">Queue</button>
        </form>
      </section>

      <section data-fake-ai>
        <h2>AI faults</h2>
        <p>See how the app handles a service that is down.</p>
        <label>
          Failing stage
          <select id="failing-stage">
            <option value="">None</option>
            <option value="transcription">Transcription</option>
            <option value="chat">Chat</option>
            <option value="speech">Speech</option>
          </select>
        </label>
      </section>

      <section>
        <h2>Emails</h2>
        <ul id="emails" data-empty="Sign-in codes appear here."></ul>
      </section>

      <section>
        <h2>Pushes</h2>
        <ul id="pushes" data-empty="Rings appear here."></ul>
      </section>
    </main>
  </body>
</html>
