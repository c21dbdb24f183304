const en = {
  appName: "Hapjang",
  title: "Delete your account",
  introduction:
    "Sign in with the Apple or Google account that you use in Hapjang. You will be asked to confirm before anything is deleted.",
  deletedHeading: "Deleted at once",
  deletedData: "Your account, nickname, backup, group memberships and notes.",
  keptHeading: "Kept",
  keptData: "The records on your phone and in your health app.",
  signIn: { apple: "Sign in with Apple", google: "Sign in with Google" },
  inApp: "You can also do this in the app, under Settings, Account.",
  confirmTitle: "Delete this account?",
  confirmWarning: "This cannot be undone.",
  confirm: "Delete account",
  cancel: "Keep my account",
  restart: "Start again",
  outcomes: {
    deleted: {
      title: "Your account is deleted",
      body: "Thank you for practising with Hapjang. The app keeps working without an account.",
    },
    noAccount: {
      title: "No account found",
      body: "Hapjang holds nothing for that sign-in. You may have used another Apple or Google account.",
    },
    signInFailed: {
      title: "Sign-in did not finish",
      body: "Nothing was deleted. Please sign in again.",
    },
    unavailable: { title: "Something went wrong", body: "Please try again in a few minutes." },
  },
};

const ko: typeof en = {
  appName: "합장",
  title: "계정 삭제",
  introduction:
    "합장에서 쓰시는 Apple 또는 Google 계정으로 로그인해 주세요. 삭제하기 전에 한 번 더 확인합니다.",
  deletedHeading: "바로 삭제되는 것",
  deletedData: "계정, 닉네임, 백업, 모임 가입 내역, 모임에 남긴 글.",
  keptHeading: "그대로 남는 것",
  keptData: "휴대폰과 건강 앱에 있는 기록.",
  signIn: { apple: "Apple로 로그인", google: "Google로 로그인" },
  inApp: "앱의 설정에 있는 계정 화면에서도 삭제할 수 있습니다.",
  confirmTitle: "이 계정을 삭제할까요?",
  confirmWarning: "삭제하면 되돌릴 수 없습니다.",
  confirm: "계정 삭제",
  cancel: "계정 유지",
  restart: "처음부터 다시",
  outcomes: {
    deleted: {
      title: "계정을 삭제했습니다",
      body: "합장과 함께 수행해 주셔서 고맙습니다. 앱은 계정 없이도 계속 쓸 수 있습니다.",
    },
    noAccount: {
      title: "계정을 찾지 못했습니다",
      body: "이 로그인으로 저장된 정보가 없습니다. 다른 Apple 또는 Google 계정을 쓰셨을 수 있습니다.",
    },
    signInFailed: {
      title: "로그인을 마치지 못했습니다",
      body: "삭제된 것은 없습니다. 다시 로그인해 주세요.",
    },
    unavailable: { title: "문제가 생겼습니다", body: "잠시 후 다시 시도해 주세요." },
  },
};

export const MESSAGES = { en, ko };
export type Language = keyof typeof MESSAGES;
export type Outcome = keyof typeof en.outcomes;
