track: general
level: B1
title: Not quite as planned
description: Mix-ups, slow finishes and changes of heart
cover: course-general-b1
order: 3
lessons: [the-wrong-suitcase, last-across-the-line, piano-for-sale]
