import type { LangCode } from '@vocab/core'

interface CodeMailText {
  subject: string
  enterCode: string
  validity: string
  notYou: string
}

/** Model-written. `{minutes}` is worded for ten; another number may need another plural. */
export const CODE_MAIL_TEXTS: Record<LangCode, CodeMailText> = {
  tr: {
    subject: 'Giriş kodunuz',
    enterCode: 'Giriş yapmak için bu kodu uygulamaya girin:',
    validity: 'Kod {minutes} dakika geçerlidir ve yalnızca bir kez kullanılabilir.',
    notYou: 'Bu kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.',
  },
  en: {
    subject: 'Your sign-in code',
    enterCode: 'Enter this code in the app to sign in:',
    validity: 'It works once, for the next {minutes} minutes.',
    notYou: 'If you did not ask for it, you can ignore this e-mail.',
  },
  de: {
    subject: 'Dein Anmeldecode',
    enterCode: 'Gib diesen Code in der App ein, um dich anzumelden:',
    validity: 'Er ist {minutes} Minuten gültig und kann nur einmal verwendet werden.',
    notYou: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  es: {
    subject: 'Tu código de acceso',
    enterCode: 'Introduce este código en la aplicación para iniciar sesión:',
    validity: 'Es válido durante {minutes} minutos y solo se puede usar una vez.',
    notYou: 'Si no lo has solicitado, puedes ignorar este correo.',
  },
  it: {
    subject: 'Il tuo codice di accesso',
    enterCode: 'Inserisci questo codice nell’app per accedere:',
    validity: 'È valido per {minutes} minuti e può essere usato una sola volta.',
    notYou: 'Se non lo hai richiesto, puoi ignorare questa e-mail.',
  },
  fr: {
    subject: 'Votre code de connexion',
    enterCode: 'Saisissez ce code dans l’application pour vous connecter\u00a0:',
    validity: 'Il est valable {minutes} minutes et ne peut servir qu’une fois.',
    notYou: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
  },
  ar: {
    subject: 'رمز تسجيل الدخول الخاص بك',
    enterCode: 'أدخل هذا الرمز في التطبيق لتسجيل الدخول:',
    validity: 'الرمز صالح لمدة {minutes} دقائق ويمكن استخدامه مرة واحدة فقط.',
    notYou: 'إذا لم تطلب هذا الرمز، يمكنك تجاهل هذه الرسالة.',
  },
  el: {
    subject: 'Ο κωδικός σύνδεσής σας',
    enterCode: 'Εισαγάγετε αυτόν τον κωδικό στην εφαρμογή για να συνδεθείτε:',
    validity: 'Ισχύει για {minutes} λεπτά και μπορεί να χρησιμοποιηθεί μόνο μία φορά.',
    notYou: 'Αν δεν τον ζητήσατε, μπορείτε να αγνοήσετε αυτό το μήνυμα.',
  },
  ru: {
    subject: 'Ваш код для входа',
    enterCode: 'Чтобы войти, введите этот код в приложении:',
    validity: 'Код действует {minutes} минут, и использовать его можно только один раз.',
    notYou: 'Если вы не запрашивали код, просто проигнорируйте это письмо.',
  },
  hi: {
    subject: 'आपका साइन-इन कोड',
    enterCode: 'साइन इन करने के लिए ऐप में यह कोड डालें:',
    validity: 'यह कोड {minutes} मिनट तक मान्य है और केवल एक बार इस्तेमाल किया जा सकता है।',
    notYou: 'अगर आपने यह कोड नहीं माँगा है, तो इस ईमेल को अनदेखा कर दें।',
  },
  pt: {
    subject: 'Seu código de acesso',
    enterCode: 'Digite este código no aplicativo para entrar:',
    validity: 'Ele é válido por {minutes} minutos e só pode ser usado uma vez.',
    notYou: 'Se você não pediu este código, pode ignorar este e-mail.',
  },
  id: {
    subject: 'Kode masuk Anda',
    enterCode: 'Masukkan kode ini di aplikasi untuk masuk:',
    validity: 'Kode ini berlaku selama {minutes} menit dan hanya dapat digunakan sekali.',
    notYou: 'Jika Anda tidak memintanya, abaikan email ini.',
  },
  ko: {
    subject: '로그인 코드',
    enterCode: '로그인하려면 앱에 이 코드를 입력하세요.',
    validity: '이 코드는 {minutes}분 동안 유효하며 한 번만 사용할 수 있습니다.',
    notYou: '코드를 요청하지 않으셨다면 이 이메일을 무시하셔도 됩니다.',
  },
  ja: {
    subject: 'ログインコードのお知らせ',
    enterCode: 'ログインするには、アプリで次のコードを入力してください。',
    validity: 'このコードは{minutes}分間有効で、1回のみ使用できます。',
    notYou: 'お心当たりがない場合は、このメールを無視してください。',
  },
  zh: {
    subject: '你的登录验证码',
    enterCode: '请在应用中输入以下验证码以登录：',
    validity: '验证码在{minutes}分钟内有效，且只能使用一次。',
    notYou: '如果这不是你本人的操作，请忽略此邮件。',
  },
}
