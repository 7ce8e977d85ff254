track: toeic
level: C1
title: Difficult conversations
description: Recalls, resignations and honest references
cover: course-toeic-c1
order: 5
lessons: [recalling-the-kettle, the-exit-interview, a-reference-for-mr-osei]
