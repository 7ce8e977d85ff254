track: toeic
level: C2
title: Inside the boardroom
description: Shareholders, contracts and corporate folly
cover: course-toeic-c2
order: 6
lessons: [to-our-shareholders, clause-nineteen, minutes-of-the-rebrand]
