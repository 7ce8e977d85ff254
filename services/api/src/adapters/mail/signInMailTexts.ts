import type { NativeLanguage } from '@mynah/shared';

interface SignInMailText {
  heading: string;
  formatInstruction(lifetimeMinutes: number): string;
  footer: string;
}

export const SIGN_IN_MAIL_TEXTS: Record<NativeLanguage, SignInMailText> = {
  en: {
    heading: 'Your Mynah sign-in code',
    formatInstruction: (minutes) =>
      `Enter this code in the app within ${minutes} minutes. It works only once.`,
    footer: 'Don’t share this code with anyone. If you didn’t ask for it, you can ignore this email.',
  },
  vi: {
    heading: 'Mã đăng nhập Mynah của bạn',
    formatInstruction: (minutes) =>
      `Hãy nhập mã này vào ứng dụng trong vòng ${minutes} phút. Mã chỉ dùng được một lần.`,
    footer: 'Đừng chia sẻ mã này với bất kỳ ai. Nếu bạn không yêu cầu mã, bạn có thể bỏ qua email này.',
  },
  es: {
    heading: 'Tu código de acceso a Mynah',
    formatInstruction: (minutes) =>
      `Escribe este código en la app en los próximos ${minutes} minutos. Solo sirve una vez.`,
    footer: 'No compartas este código con nadie. Si no lo pediste, puedes ignorar este correo.',
  },
  pt: {
    heading: 'Seu código de acesso ao Mynah',
    formatInstruction: (minutes) =>
      `Digite este código no app em até ${minutes} minutos. Ele só funciona uma vez.`,
    footer: 'Não compartilhe este código com ninguém. Se você não o solicitou, pode ignorar este e-mail.',
  },
  zh: {
    heading: '你的 Mynah 登录验证码',
    formatInstruction: (minutes) => `请于 ${minutes} 分钟内在应用中输入此验证码。验证码只能使用一次。`,
    footer: '请勿将验证码告诉他人。如果这不是你本人的操作，请忽略此邮件。',
  },
  ja: {
    heading: 'Mynah のログインコード',
    formatInstruction: (minutes) =>
      `${minutes}分以内に、このコードをアプリに入力してください。使えるのは1回だけです。`,
    footer: 'このコードは誰にも教えないでください。お心当たりがない場合は、このメールを破棄してください。',
  },
  ko: {
    heading: 'Mynah 로그인 코드',
    formatInstruction: (minutes) =>
      `${minutes}분 안에 앱에 이 코드를 입력해 주세요. 한 번만 사용할 수 있어요.`,
    footer: '이 코드를 다른 사람에게 알려 주지 마세요. 요청한 적이 없다면 이 메일은 무시하셔도 돼요.',
  },
};
