const POLL_INTERVAL_MS = 1_000;
const NOTICE_DURATION_MS = 4_000;
const LISTED_MESSAGE_COUNT = 5;
const MINUTE_MS = 60_000;
const MINUTES_BY_CLOCK_STEP = { "+1 min": 1, "+8 min": 8, "+1 hour": 60, "+1 day": 24 * 60, "+1 week": 7 * 24 * 60 };
const LABEL_BY_PLAN = { weekly: "Weekly plan", yearly: "Yearly plan", none: "No plan" };

const renderedJsonByPath = new Map();
let noticeTimeout;

const getElement = (id) => document.getElementById(id);

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createRow(title, subtitle, ...buttons) {
  const text = createElement("div", {}, createElement("strong", {}, title), createElement("p", {}, subtitle));
  return createElement("li", {}, text, ...buttons);
}

function showNotice(text) {
  getElement("notice").textContent = text;
  clearTimeout(noticeTimeout);
  noticeTimeout = setTimeout(() => getElement("notice").replaceChildren(), NOTICE_DURATION_MS);
}

async function sendCommand(method, path, body, confirmation) {
  const headers = { "Content-Type": "application/json" };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  showNotice(response.ok ? confirmation : (await response.json()).error.message);
}

function createUserRow({ user, entitlement }) {
  const freeCallText = entitlement.freeCallUsed ? "Free call used" : "Free call unused";
  const details = [
    user.email ?? "Guest",
    user.level,
    entitlement.active ? LABEL_BY_PLAN[entitlement.plan] : freeCallText,
  ];
  const planButtons = Object.entries(LABEL_BY_PLAN).map(([plan, label]) => {
    const onclick = () => sendCommand("POST", "/dev/plan", { userId: user.id, plan }, "Plan changed.");
    return createElement("button", { onclick }, label);
  });
  const onclick = () => sendCommand("POST", "/dev/ring", { userId: user.id }, "Ringing.");
  const ringButton = createElement("button", { className: "primary", onclick }, "Ring now");
  return createRow(user.displayName || "In onboarding", details.join(" · "), ...planButtons, ringButton);
}

function renderLatestRows(listId, rows) {
  getElement(listId).replaceChildren(...rows.slice(-LISTED_MESSAGE_COUNT).reverse());
}

const RENDERER_BY_PATH = {
  "/dev/users": (accounts) => getElement("users").replaceChildren(...accounts.map(createUserRow)),
  "/dev/emails": (emails) =>
    renderLatestRows(
      "emails",
      emails.map(({ subject, to }) => createRow(subject, to)),
    ),
  "/dev/pushes": (pushes) =>
    renderLatestRows(
      "pushes",
      pushes.map(({ title, body }) => createRow(title, body)),
    ),
  "/dev/clock": ({ now }) => {
    getElement("clock").textContent = new Date(now).toLocaleString([], { dateStyle: "full", timeStyle: "short" });
  },
  "/dev/billing-scenario": ({ scenario }) => {
    getElement("billing-scenario").value = scenario;
  },
  "/dev/ai": ({ isFake, failingStage, learnerLine }) => {
    getElement("ai-mode").textContent = isFake ? "Scripted AI" : "Real AI services";
    getElement("failing-stage").value = failingStage ?? "";
    getElement("learner-line").textContent = learnerLine;
    document.querySelectorAll("[data-fake-ai]").forEach((section) => section.toggleAttribute("hidden", !isFake));
  },
};

/** Renders only after a change, so that polling does not take the focus from a control. */
async function refreshSection([path, renderSection]) {
  const json = await (await fetch(path)).text();
  if (json !== renderedJsonByPath.get(path)) {
    renderedJsonByPath.set(path, json);
    renderSection(JSON.parse(json));
  }
}

function refreshPanel() {
  Promise.all(Object.entries(RENDERER_BY_PATH).map(refreshSection)).catch(() =>
    showNotice("The dev server is not answering."),
  );
}

for (const [label, minuteCount] of Object.entries(MINUTES_BY_CLOCK_STEP)) {
  const onclick = () => sendCommand("POST", "/dev/clock", { advanceMs: minuteCount * MINUTE_MS }, "Clock advanced.");
  getElement("clock-steps").append(createElement("button", { onclick }, label));
}

getElement("billing-scenario").addEventListener("change", ({ target }) => {
  sendCommand("PUT", "/dev/billing-scenario", { scenario: target.value }, "Scenario changed.");
});

getElement("failing-stage").addEventListener("change", ({ target }) => {
  sendCommand("PUT", "/dev/ai", { failingStage: target.value || null }, "Failing stage changed.");
});

getElement("transcript-form").addEventListener("submit", async (event) => {
  event.preventDefault();
  await sendCommand("POST", "/dev/transcripts", { transcripts: [event.target.transcript.value] }, "Line queued.");
  event.target.reset();
});

refreshPanel();
setInterval(refreshPanel, POLL_INTERVAL_MS);
