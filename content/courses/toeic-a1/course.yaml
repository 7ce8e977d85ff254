track: toeic
level: A1
title: First days at work
description: Offices, orders and announcements
cover: course-toeic-a1
order: 1
lessons: [the-man-in-the-kitchen, fourteen-or-forty, the-store-is-closing]
