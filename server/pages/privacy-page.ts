import escapeHtml from "escape-html";

import type { OperatorConfig } from "@/server/config/server-config";

import { renderContactLink, renderPage } from "./page-layout";

export function renderPrivacyPage(operator: OperatorConfig): string {
  const bodyHtml = `
    <p>What ${escapeHtml(operator.name)} does with your data when you use Ouiallo.</p>
    <div class="card">
      <ul>
        <li><strong>Your tutor and your host are AI characters,</strong> not people.</li>
        <li><strong>Outside AI services</strong> process your calls, texts, voice notes and photos.</li>
        <li><strong>Calls are recorded,</strong> so that you can listen again.</li>
        <li><strong>You can delete everything</strong> at any time.</li>
      </ul>
    </div>

    <h2>What we store</h2>
    <ul>
      <li><strong>Your profile:</strong> name, goal, level, interests, pace, grammatical gender, tutor, time zone, call
        schedule and the time of your consent. If you sign in, your email address too.</li>
      <li><strong>Your calls:</strong> recordings, transcripts, whiteboard notes, fixes and summaries.</li>
      <li><strong>What you send:</strong> texts, voice notes, photos, spoken answers, practice recordings and reports.
        Photos are stored without their location or other metadata.</li>
      <li><strong>Your progress:</strong> points, practice scores, your phrasebook, and the short notes that your tutor
        keeps about your week, the people in your life, your goal and your preferences.</li>
      <li><strong>Your plan:</strong> its type, its end date and the store’s reference. We never see your payment details.</li>
      <li><strong>Your phone’s push token,</strong> if you allow notifications, so that scheduled calls can ring.</li>
    </ul>
    <p>To limit abuse, we count requests under a hash of your IP address or email address for about a day.
      The app has no advertising, analytics or tracking.</p>

    <h2>Who else receives it</h2>
    <ul>
      <li><strong>AI services:</strong> ${escapeHtml(operator.aiProviders)}. To transcribe your speech, write replies and
        speak them, they receive your audio, texts and photos, with your profile and your tutor’s notes. We don’t send them
        your sign-in email, and nothing reaches them before you agree in the app. They keep data under their own terms.</li>
      <li><strong>Expo, and Apple or Google,</strong> deliver the notification for a scheduled call.</li>
      <li><strong>Our email provider</strong> delivers your codes.</li>
      <li><strong>Your app store</strong> takes payment for a plan.</li>
    </ul>

    <h2>How long we keep it</h2>
    <p>Until you delete it. Deleting a call removes its recording, transcript and summary. Its time and length stay, to
      count toward your limits.</p>
    <p>When you delete your account, access ends at once, and all its records and files are removed
      within 30 days. Uninstalling the app doesn’t delete your account.</p>

    <h2>Your choices</h2>
    <ul>
      <li>Under <strong>You</strong> in the app, you can edit your profile, delete a call, a phrase or one of your tutor’s
        notes, export your data, and delete your account.</li>
      <li>Without the app, you can <a href="/delete-account">delete your account here</a>.</li>
      <li>Microphone, camera and notification access are yours to turn off in your phone’s settings.</li>
    </ul>
    <p>For any question or request about your data, write to ${renderContactLink(operator)}.</p>`;
  return renderPage(operator, "Privacy", bodyHtml);
}
