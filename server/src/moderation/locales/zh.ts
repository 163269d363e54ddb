import { createDateFormat } from './dateFormat';

export const zh = {
  locale: 'zh-Hans',
  dateFormat: createDateFormat('zh-Hans', 'Asia/Shanghai'),
  languageName: '中文',
  appName: '鸣枝',
  siteName: '审核台',
  navigation: '审核页面',
  signOut: '退出登录',
  signIn: {
    title: '审核员登录',
    username: '用户名',
    password: '密码',
    submit: '登录',
    hint: '审核员账号由服务器管理员创建，与应用里的社区账号无关。',
    invalidCredentials: '用户名或密码不正确。',
  },
  sections: {
    pending: {
      label: '待审核',
      description: '先提交的排在前面。通过后，昵称、鸟名和文字会立即公开。',
      emptyTitle: '都审完了',
      emptyMessage: '有新的分享时，刷新本页即可看到。',
    },
    reports: {
      label: '举报',
      description: '同一条分享的举报合并显示，最早被举报的排在前面。',
      emptyTitle: '没有待处理的举报',
      emptyMessage: '成员举报的分享会出现在这里。',
    },
    published: {
      label: '已公开',
      description: '广场上现有的分享，最近通过的排在前面。误点了通过，可以在这里撤下。',
      emptyTitle: '广场还是空的',
      emptyMessage: '通过审核的分享会出现在这里。',
    },
    'audit-log': {
      label: '记录',
      description: '审核员的每一次操作。已删除的昵称和文字不会留在记录里。',
      emptyTitle: '还没有记录',
      emptyMessage: '审核员的操作会出现在这里。',
    },
  },
  rules: {
    title: '对照社区规则',
    items: [
      '不公开巢址和珍稀鸟类的位置',
      '不播放鸟鸣、不诱鸟，也不鼓励别人这样做',
      '没有辱骂、骚扰、歧视或个人信息，昵称也一样',
      '没有广告、违法内容或重复刷屏',
      '不把「已解锁」说成目击证明或科学记录',
    ],
  },
  actions: {
    approve: '通过',
    reject: '不通过',
    take_down: '撤下',
    dismiss_reports: '驳回举报',
    remove_member: '移除成员',
  },
  notices: {
    approve: '已通过，这条分享现已公开。',
    reject: '已标为不通过，这条分享不会公开。',
    take_down: '已撤下，这条分享不再公开。',
    dismiss_reports: '已驳回举报，这条分享保持公开。',
    remove_member: '已移除该成员及其全部内容。',
    outdated: '没有改动：这一项已被作者删除，或已经处理过了。',
  },
  reasons: { spam: '垃圾信息', abusive: '辱骂或骚扰', wrong_content: '内容不当', other: '其他' },
  birds: '鸟种',
  reportReasons: '举报理由',
  olderEntries: '查看更早的',
  deletedMember: '已删除的账号',
  deletedShare: '分享已删除',
  describeRemainder: (shareCount: number): string => `处理完以上内容后，还有 ${shareCount} 条。`,
  removal: {
    title: '移除这位成员？',
    effects: [
      '账号、全部分享、点赞和屏蔽关系都会被永久删除，无法恢复。',
      '该成员在所有设备上都会退出登录，用户名可被重新注册。',
      '该成员提交过的举报会保留，但不再记录举报人。',
      '该成员手机上的鸟园和笔记不受影响。',
    ],
    confirm: '永久移除',
    cancel: '取消',
  },
  errors: {
    notFound: { title: '找不到这个页面', message: '地址可能有误，或者内容已被删除。' },
    expiredForm: {
      title: '页面已过期',
      message: '没有做任何改动。请返回后重试，并确认浏览器允许 Cookie、地址以 https 开头。',
    },
    rateLimited: { title: '尝试次数过多', message: '请过一段时间再登录。' },
    serverFault: { title: '服务器暂时无法响应', message: '请稍后返回，确认刚才的操作是否已生效。' },
  },
  backToQueue: '返回审核台',
};

export type Strings = typeof zh;
