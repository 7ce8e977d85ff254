track: general
level: C2
title: What we leave behind
description: Wit, memory and the long view
cover: course-general-c2
order: 6
lessons: [obituary-for-a-bookshop, the-dog-under-the-paint, to-whoever-buys-this-house]
