track: toeic
level: B2
title: Making the case
description: Memos, negotiations and a factory tour
cover: course-toeic-b2
order: 4
lessons: [the-price-of-monday, a-fair-price-for-coffee, the-broken-cookie-tour]
