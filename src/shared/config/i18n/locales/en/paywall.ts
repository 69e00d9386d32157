export const paywall = {
  offers: {
    pill: {
      title: 'Go deeper into {{pill}}',
      message:
        'Two more sets to play, and a full guide written from your own answers.',
      successTitle: '{{pill}} is open',
      successMessage: 'There’s more of you to meet here.',
    },
    chapter: {
      title: 'Read your {{pill}} chapter',
      message:
        'It needs both the book and the {{pill}} pill, or All-access on its own.',
      successTitle: 'Your chapter is open',
      successMessage: 'Your {{pill}} chapter is waiting in your book.',
    },
    book: {
      title: 'Open the book of you',
      message:
        'Written from your answers, a chapter for each pill, to read or listen to.',
      successTitle: 'Your book is open',
      successMessage: 'It grows with every pill you unlock and finish.',
    },
    capsule: {
      title: 'A capsule every day',
      message: 'Three a week are free. Any purchase here brings one every day.',
      successTitle: 'Every day has a capsule',
      successMessage: 'No more waiting for Monday.',
    },
    rainbow: {
      title: 'See the whole Rainbow',
      message:
        'One part a day is free. Any purchase here opens morning, midday and evening.',
      successTitle: 'The Rainbow is yours',
      successMessage: 'Morning, midday and evening are all open.',
    },
    allAccess: {
      title: 'Read the rest of you',
      message:
        'All-access opens every set and guide, your book, a daily capsule and the whole Rainbow.',
      successTitle: 'Everything is open',
      successMessage: 'All eight sides of you, and the book they make.',
    },
  },
  subscriber: {
    title: 'You have All-access',
    message:
      'Every set and guide, your book, a daily capsule and the whole Rainbow are open.',
  },
  groups: {
    plans: 'Or every pill and your book',
    oneTime: 'Or pay once',
    included: 'Part of your plan',
  },
  plans: {
    monthly: {
      name: 'All-access, monthly',
      description: 'Billed monthly',
      subscribe: 'Subscribe for {{price}} a month',
      change: 'Switch to {{price}} a month',
      terms: 'Renews monthly until you cancel in your store settings.',
    },
    yearly: {
      name: 'All-access, yearly',
      description: '{{monthlyPrice}} a month, billed yearly',
      subscribe: 'Subscribe for {{price}} a year',
      change: 'Switch to {{price}} a year',
      terms: 'Renews yearly until you cancel in your store settings.',
    },
    saving: 'Save {{percent}}%',
  },
  pill: {
    name: 'The {{pill}} pill',
    buy: 'Unlock {{pill}} for {{price}}',
    withChapter: 'Sets 2–3, full guides and your {{pill}} chapter.',
    withUnwrittenChapter:
      'Sets 2–3, full guides, and its chapter once you finish a set.',
    withoutBook: 'Sets 2–3 and full guides. Its chapter also needs the book.',
    choose: 'Choose a pill',
  },
  book: {
    name: 'The book',
    buy: 'Unlock the book for {{price}}',
    noChapter:
      'Your introduction only, for now. Each chapter also needs its pill.',
    oneChapter: 'Your introduction and your {{pills}} chapter.',
    manyChapters: 'Your introduction and your {{pills}} chapters.',
    otherChapters: '{{chapters}} Others need their pill.',
    everyChapter: 'Your introduction, and a chapter for each pill you finish.',
  },
  pillList: '{{otherPills}} and {{lastPill}}',
  oneTimeTerms: 'Pay once. Adds daily capsules and the full Rainbow.',
  oneTimeTermsWhenPaid: 'Pay once. It’s yours to keep.',
  statuses: {
    pending: 'Pending',
    owned: 'Owned',
    included: 'Included',
    currentPlan: 'Your plan',
  },
  purchasing: 'Completing your purchase',
  notices: {
    granted: '{{product}} is now yours.',
    planChangeDeferred: 'Your new plan starts when the current one renews.',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    notGranted:
      'Your store didn’t confirm that purchase, so nothing was unlocked.',
    pending: 'Your store is waiting for approval or payment. Then it unlocks.',
    unverified:
      'We couldn’t confirm that purchase. If you were charged, use Restore purchases.',
    unclaimed: 'A purchase is waiting. Restore it to add it to this account.',
  },
  purchaseErrors: {
    failed: 'The purchase didn’t go through.',
    network_error: 'We couldn’t connect. Check your connection.',
    store_unavailable: 'Your store isn’t answering just now.',
    product_unavailable: 'Your store doesn’t offer this just now.',
    purchase_not_allowed: 'Purchases are turned off in this phone’s settings.',
  },
  offline: {
    title: 'You’re offline',
    message:
      'Prices and purchases need a connection. What you already own stays open.',
  },
  storeUnavailable: {
    title: 'The store isn’t answering',
    message:
      'We couldn’t get the prices. Check that this phone is signed in to its app store.',
  },
  unverified: {
    title: 'Your purchase is safe',
    message:
      'Your store has it, but we couldn’t confirm it yet. We’ll keep trying, even if you leave this page. There’s no need to pay again.',
  },
  success: {
    benefits: {
      allPills: 'Every set and guide in all eight pills',
      pills: 'Every set and guide in {{pills}}',
      book: 'Your book, with audio',
      capsule: 'A capsule every day',
      rainbow: 'All three Rainbow parts',
    },
    openGuide: 'Read your guide',
    continue: 'Continue',
  },
  restore: {
    label: 'Restore purchases',
    description: 'Bring back what you bought before',
    restored: 'Your purchases are restored.',
    emptyTitle: 'Nothing to restore',
    emptyMessage:
      'This phone’s store account has no active Octavo purchases. If you paid with another one, switch to it in your store and restore again.',
    cancelled: 'Restore cancelled.',
    failed:
      'We couldn’t restore your purchases. Check your connection and try again.',
  },
  transfer: {
    title: 'Move purchases here?',
    message:
      'Your store account has purchases that aren’t linked to {{email}}. If another Octavo account uses them, it loses access and keeps its results.',
    thisAccount: 'this account',
    confirm: 'Move to this account',
    decline: 'Not now',
    rateLimited:
      'A purchase has moved between accounts too often. Try again in a week.',
  },
  stores: {appStore: 'the App Store', googlePlay: 'Google Play'},
  settings: {
    caption: 'Purchases',
    free: {
      label: 'Octavo Free',
      description:
        'Result cards, three capsules a week and one Rainbow part a day',
    },
    owned: 'Yours to keep',
    pending: 'Pending with your store',
    planActive: 'Everything is open',
    planPaidUntil: 'Paid until {{date}}',
    planGrace:
      'Your last payment failed. Update it in your store to keep access.',
    seePlans: {
      label: 'See plans',
      description: 'Pills, the book and All-access',
    },
    changePlan: {label: 'Change plan', description: 'Monthly or yearly'},
    manage: {
      label: 'Manage subscription',
      description: 'Renew or cancel in {{store}}',
      otherStore: 'It’s billed by {{store}}, so change or cancel it there.',
    },
  },
} as const;
