import escapeHtml from "escape-html";

import { CODE_LIFETIME_MINUTES } from "@/server/auth/email-code-queries";
import { TOKEN_IDLE_TIMEOUT_DAYS } from "@/server/auth/tokens";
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
      <li><strong>Your profile:</strong> name, goal, level, interests, pace, grammatical gender, tutor, call settings, time
        zone, call schedule and the time of your consent. If you sign in, your email address too.</li>
      <li><strong>Your calls:</strong> recordings, transcripts, hints, whiteboard notes, fixes and summaries, and the time
        of every call, even a missed one.</li>
      <li><strong>Your messages:</strong> texts, voice notes with their transcripts, photos, and your tutor’s replies.
        Photos are stored without their location or other metadata.</li>
      <li><strong>Your progress:</strong> points, milestones, practice recordings and scores, your phrasebook with how well
        you know each phrase, and the audio of phrases that you listen to.</li>
      <li><strong>Your tutor’s notes</strong> about your week, the people in your life, your goal and your preferences.</li>
      <li><strong>Your reports:</strong> the reason, and a copy of your tutor’s words for us to read.</li>
      <li><strong>Your plan:</strong> its type, its end date and the store’s reference. We never see your payment details.</li>
      <li><strong>Your phone:</strong> when it last used Ouiallo. If you allow notifications, also its push token and
        whether it’s an iPhone or Android, so that scheduled calls can ring.</li>
    </ul>
    <p>An email address that we send a code to is kept with the code for about ${CODE_LIFETIME_MINUTES} minutes. To limit
      abuse, we count requests under a hash of your account, IP address or email address for about a day.
      The app has no advertising, analytics or tracking.</p>

    <h2>Who else receives it</h2>
    <ul>
      <li><strong>AI services:</strong> ${escapeHtml(operator.aiProviders)}. To transcribe your speech, reply and
        sum up calls, they receive your audio, transcripts, texts and photos, with your profile, phrases and tutor’s notes.
        We don’t send them your sign-in email, and nothing reaches them before you agree in the app.
        They keep data under their own terms.</li>
      <li><strong>Expo, and Apple or Google,</strong> deliver the notifications for scheduled and missed calls.</li>
      <li><strong>Our email provider</strong> delivers your codes.</li>
      <li><strong>Your app store</strong> takes payment for a plan.</li>
    </ul>

    <h2>How long we keep it</h2>
    <ul>
      <li><strong>Until you delete it.</strong> Spoken answers to your host, and uploads that you never send, are removed
        after about a day.</li>
      <li><strong>Deleting a call</strong> removes its recording, practice recordings, transcript and summary. Its time
        and length stay, to count toward your limits. So do the points, phrases, tutor’s notes and reports that came from
        it, and the audio of any of your tutor’s lines that you replayed more slowly.</li>
      <li><strong>Deleting your account</strong> ends access at once, and removes all its records and files within
        30 days. Uninstalling the app doesn’t delete your account.</li>
      <li><strong>If you never sign in,</strong> we delete your account after ${TOKEN_IDLE_TIMEOUT_DAYS} days without use.</li>
    </ul>

    <h2>Your choices</h2>
    <ul>
      <li>Under <strong>You</strong> in the app, you can edit your profile, delete a call, a phrase or one of your tutor’s
        notes, and delete your account.</li>
      <li><strong>Export my data</strong> gives you your records as one file. It lists your audio and photos, but doesn’t
        contain them.</li>
      <li>Without the app, you can <a href="/delete-account">delete your account here</a>.</li>
      <li>Microphone, camera and notification access are yours to turn off in your phone’s settings.</li>
    </ul>
    <p>For any question or request about your data, write to ${renderContactLink(operator)}.</p>`;
  return renderPage(operator, "Privacy", bodyHtml);
}
